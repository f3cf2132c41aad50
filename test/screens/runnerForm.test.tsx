import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, ScrollView, TextInput, View } from 'react-native'
import { launchApp, pickTime, tap, wait } from '../setup/harness'
import { aRunner, at, JANUARY, someData } from '../support/raceDay'
import { enter, openScreen, stored } from '../support/runnerForm'

const openForm = (runners = []) =>
  launchApp({ data: someData({ runners }), now: JANUARY, route: ['RunnerForm'] })

async function startOnMaya() {
  await openForm()
  await enter('Name', ' Maya ')
  await tap('Wave 2, 9:45 AM', 'radio')
}

async function saved() {
  await tap('Save runner')
  return (await stored()).runners
}

it('starts with no wave and a goal of 4:00, and says whose times these are', async () => {
  const tokyo = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540)
  await openForm()
  expect(screen.queryByRole('radio', { name: /^Wave/, checked: true })).toBeNull()
  expect(screen.getByLabelText('Goal time')).toHaveDisplayValue('4:00')
  expect(screen.getByText(/from 2026; 2027 may differ.*New York time/)).toBeVisible()
  tokyo.mockRestore()
})

it('saves every field as it was meant, and returns to the list', async () => {
  await startOnMaya()
  await enter('Goal time', '4h 5m')
  await enter('Bib number', '#12,345')
  await tap('Orange', 'checkbox')
  await enter('Look for', 'Yellow cap')
  expect(await saved()).toEqual([
    aRunner({
      id: expect.any(String),
      goalSeconds: 14_700,
      bib: '12345',
      bibColor: 'orange',
      lookFor: 'Yellow cap',
    }),
  ])
  expect(openScreen()).toBe('Runners')
})

it('keeps the very first change of the goal', async () => {
  await startOnMaya()
  await enter('Goal time', '4:10')
  expect(await saved()).toMatchObject([{ goalSeconds: 15_000 }])
  expect(screen.getByText('Wave 2 · 9:45 AM · goal 4:10')).toBeVisible()
})

it('refuses each malformed goal with a message, and keeps what was typed', async () => {
  await startOnMaya()
  for (const goal of ['4:10:00:00', '4:60', '4:', ':30', '-4:00', 'abc', '', '1:59', '10:01']) {
    await enter('Goal time', goal)
    expect(await saved()).toEqual([])
    expect(screen.getByText(/Enter (the|a) goal/)).toBeVisible()
    expect(screen.getByLabelText('Goal time')).toHaveDisplayValue(goal)
  }
})

it.each([
  ['2:00', 7200],
  ['3:05', 11_100],
  ['10:00', 36_000],
])('saves a goal of %s', async (goal, goalSeconds) => {
  await startOnMaya()
  await enter('Goal time', goal)
  expect(await saved()).toMatchObject([{ goalSeconds }])
})

it('offers the readings of an ambiguous goal, and saves neither unasked', async () => {
  await startOnMaya()
  await enter('Goal time', '4.30')
  expect(await saved()).toEqual([])
  await tap('Use 4:18')
  expect(await saved()).toMatchObject([{ goalSeconds: 15_480 }])
})

it('follows presets and steppers with the pace and the finish', async () => {
  await startOnMaya()
  expect(screen.getByText('1:35–1:55 PM')).toBeVisible()
  await tap('5:00', 'radio')
  expect(screen.getByText('11:27/mi')).toBeVisible()
  expect(screen.getByText('2:33–2:57 PM')).toBeVisible()
  await enter('Goal time', '3h42')
  await tap(/^Increase goal/)
  expect(screen.getByLabelText('Goal time')).toHaveDisplayValue('3:45')
})

it('names a slip in a custom start, and saves the mended one', async () => {
  await startOnMaya()
  await tap('Set a custom start time')
  await pickTime('Custom start', at('21:52'))
  expect(await saved()).toEqual([])
  expect(screen.getByRole('alert')).toHaveTextContent(/Did you mean 9:52 AM\?/)
  await pickTime('Custom start', at('9:52'))
  expect(await saved()).toMatchObject([{ startOverride: at('9:52') }])
})

it('moves an untouched custom start along with the wave', async () => {
  await startOnMaya()
  await tap('Set a custom start time')
  await tap(/^Wave 4/, 'radio')
  expect(await saved()).toMatchObject([{ waveId: '4', startOverride: at('10:55') }])
})

it('clears a custom start and a bib color', async () => {
  await startOnMaya()
  await tap('Set a custom start time')
  await pickTime('Custom start', at('6:00'))
  await tap('Clear custom start')
  await tap('Pink', 'checkbox')
  await tap('Pink', 'checkbox')
  expect(await saved()).toMatchObject([{ startOverride: null, bibColor: null }])
})

it('refuses a long name or bib as it is entered, and cuts neither', async () => {
  await openForm()
  await enter('Name', 'a'.repeat(100_000))
  await enter('Bib number', '1234567')
  expect(screen.getByText(/^Shorten the name/)).toBeVisible()
  expect(screen.getByText(/at most 6 digits/)).toBeVisible()
  expect(screen.getByLabelText('Name')).not.toHaveProp('maxLength')
  expect(screen.getByLabelText('Bib number')).not.toHaveProp('maxLength')
})

it('draws the bib from what was entered, and loses none of it', async () => {
  await startOnMaya()
  await enter('Bib number', 'No. 24 817')
  await tap('Find it on the bib')
  expect(screen.getByRole('img', { name: /24817/ })).toBeOnTheScreen()
  await tap('Close')
  expect(await saved()).toMatchObject([{ name: 'Maya', waveId: '2', bib: '24817' }])
})

describe('scrolling', () => {
  const placeNextSectionAt = (y) =>
    jest.mocked(View.prototype.measureLayout).mockImplementationOnce((_in, found) => found(0, y))

  it('goes to the first error of a failed save, and focuses it', async () => {
    await startOnMaya()
    await enter('Bib number', 'x')
    await enter('Goal time', 'x')
    placeNextSectionAt(240)
    await tap('Save runner')
    await wait(1)
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 240, animated: false })
    const focused = jest.mocked(TextInput.prototype.focus).mock.contexts
    expect(focused.map(({ props }) => props['aria-label'])).toEqual(['Goal time'])
  })

  it('lifts the field in use above the keyboard', async () => {
    await openForm()
    fireEvent(screen.getByLabelText('Look for'), 'focus')
    placeNextSectionAt(620)
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }))
    await wait()
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 620, animated: false })
  })
})

it('adds one runner on a double tap', async () => {
  await startOnMaya()
  const save = screen.getByRole('button', { name: 'Save runner' })
  fireEvent.press(save)
  fireEvent.press(save)
  await wait()
  expect((await stored()).runners).toHaveLength(1)
})

it('takes a 50th runner, and tells of the limit before a 51st is typed', async () => {
  await openForm(Array.from({ length: 49 }, (_, index) => aRunner({ id: `runner-${index}` })))
  await enter('Name', 'Jonas')
  await tap(/^Wave 3/, 'radio')
  expect(await saved()).toHaveLength(50)
  await tap('Add a runner')
  expect(screen.getByText(/up to 50 runners/)).toBeVisible()
  expect(screen.queryByLabelText('Name')).toBeNull()
})
