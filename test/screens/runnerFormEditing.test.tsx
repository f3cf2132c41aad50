import { act, fireEvent, screen } from '@testing-library/react-native'
import { DAY } from '@/domain/time'
import { navigationRef } from '@/navigation/routes'
import { launchApp, tap, wait } from '../setup/harness'
import { aRunner, aSighting, at, someData } from '../support/raceDay'
import { enter, openScreen, stored } from '../support/runnerForm'

const sightings = [aSighting('bay-ridge', '10:18'), aSighting('williamsburg', '11:30')]

async function editMaya(now = at('11:40')) {
  const params = { runnerId: 'maya' }
  await launchApp({ data: someData({ sightings }), now, route: ['Dashboard', params] })
  act(() => navigationRef.navigate('RunnerForm', params))
  await wait()
}

it('returns to where it came from, even on a double tap, and keeps the race year', async () => {
  await editMaya(at('12:00') + 90 * DAY)
  await enter('Name', 'Maya O.')
  const save = screen.getByRole('button', { name: 'Save runner' })
  fireEvent.press(save)
  fireEvent.press(save)
  await wait()
  expect(await stored()).toMatchObject({ runners: [aRunner({ name: 'Maya O.' })], sightings })
  expect(openScreen()).toBe('Dashboard')
})

it('asks before a later start drops a sighting', async () => {
  await editMaya()
  await tap(/^Wave 3/, 'radio')
  await tap('Save runner')
  expect(screen.getByText(/doesn't fit the Bay Ridge sighting at 10:18 AM/)).toBeOnTheScreen()
  await tap('Keep editing')
  expect(await stored()).toMatchObject({ runners: [{ waveId: '2' }], sightings })

  await tap('Save runner')
  await tap('Remove and save')
  expect(await stored()).toMatchObject({ runners: [{ waveId: '3' }], sightings: [sightings[1]] })
})

it('asks about a start that makes the pace unlikely, and drops nothing until then', async () => {
  await editMaya()
  await tap(/^Wave 4/, 'radio')
  await tap('Save runner')
  await tap('Remove and save')
  expect(screen.getByText(/which is very fast/)).toBeOnTheScreen()
  expect(await stored()).toMatchObject({ sightings })
  await tap('Save anyway')
  expect(await stored()).toMatchObject({ runners: [{ waveId: '4' }] })
})

it('closes without a question once a change is taken back', async () => {
  await editMaya()
  await enter('Name', 'May')
  await enter('Name', 'Maya')
  await tap('Close')
  expect(openScreen()).toBe('Dashboard')
})

it('asks before Close or Back loses a change', async () => {
  await editMaya()
  await enter('Name', 'Maya O.')
  await tap('Close')
  await tap('Keep editing')
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya O.')

  act(() => navigationRef.goBack())
  await wait()
  await tap('Discard')
  expect(openScreen()).toBe('Dashboard')
  expect((await stored()).runners).toEqual([aRunner()])
})

it('deletes the runner with one question, and returns to the list', async () => {
  await editMaya()
  await enter('Name', 'Maya O.')
  await tap('Delete runner')
  await tap('Delete')
  expect(await stored()).toMatchObject({ runners: [], sightings: [] })
  expect(screen.getByRole('button', { name: 'Add runner' })).toBeVisible()
})

it('leads back from a link to a runner who is gone', async () => {
  await launchApp({ data: someData(), route: ['RunnerForm', { runnerId: 'gone' }] })
  await tap('Back to Runners')
  expect(openScreen()).toBe('Runners')
})
