import { act, fireEvent, screen } from '@testing-library/react-native'
import { toStoredText } from '@/domain/storedData'
import { MINUTE } from '@/domain/time'
import { navigationRef } from '@/navigation/routes'
import { storage } from '@/services/storage'
import { edit } from '@/stores/userDataStore'
import { launchApp, tap, wait } from '../setup/harness'
import { aRunner, aSighting, at, JANUARY, someData } from '../support/raceDay'
import { openScreen, stored } from '../support/runnerForm'

const jonas = aRunner({ id: 'jonas', name: 'Jonas', waveId: '4', goalSeconds: 16_800 })
const sightings = [aSighting('bay-ridge', '10:18')]
const card = (name) => screen.getByRole('button', { name: new RegExp(`^${name}$`) })

it('shows the empty state and its Add button (acceptance check 1)', async () => {
  await launchApp({ data: someData({ runners: [] }) })
  expect(screen.getByText("Add the runner you're cheering for")).toBeVisible()
  await tap('Add runner')
  expect(openScreen()).toBe('RunnerForm')
})

it("gives each runner's wave, goal and next spot, and opens their dashboard", async () => {
  await launchApp({ data: someData({ runners: [aRunner(), jonas] }), now: at('10:43') })
  expect(card('Maya')).toHaveTextContent(/Wave 2 · 9:45 AM · goal 4:00/)
  expect(card('Maya')).toHaveTextContent(/Williamsburg11:25–11:34 AMLeave by11:04 AM/)
  fireEvent.press(card('Jonas'))
  await wait()
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Dashboard',
    params: { runnerId: 'jonas' },
  })
})

it('moves on when the minute to leave is over', async () => {
  await launchApp({ data: someData(), now: at('11:04') })
  expect(card('Maya')).toHaveTextContent(/Williamsburg.*Leave now/)
  await wait(MINUTE)
  expect(card('Maya')).toHaveTextContent(/Long Island City/)
})

it('gives the date before race day, and puts nobody on the map', async () => {
  await launchApp({ data: someData(), now: JANUARY })
  expect(card('Maya')).toHaveTextContent(/Sunday, November 7/)
  expect(screen.getByText('304 days to go')).toBeVisible()
  expect(screen.queryByRole('img', { name: /Maya/ })).toBeNull()
})

it('puts only those who have started on the map', async () => {
  await launchApp({ data: someData({ runners: [aRunner(), jonas] }), now: at('10:43') })
  expect(screen.getByRole('img', { name: /Maya's next spot should be Atlantic/ })).toBeVisible()
  expect(screen.queryByRole('img', { name: /Jonas/ })).toBeNull()
})

it('deletes a runner and their sightings, after asking (acceptance check 11)', async () => {
  await launchApp({ data: someData({ runners: [aRunner(), jonas], sightings }) })
  async function answerDelete(answer) {
    fireEvent(card('Maya'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
    await wait()
    expect(screen.getByText(/alerts and 1 sighting go too/)).toBeOnTheScreen()
    await tap(answer)
  }

  await answerDelete('Cancel')
  expect(await stored()).toMatchObject({ runners: [aRunner(), jonas], sightings })
  await answerDelete('Delete')
  expect(await stored()).toMatchObject({ runners: [jonas], sightings: [] })
  expect(screen.queryByText('Maya')).toBeNull()
})

it('shows neither Welcome nor the empty list while slow storage loads, and loses nothing', async () => {
  const text = toStoredText(someData({ sightings }))
  jest
    .spyOn(storage, 'read')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 500, text)))
  await launchApp({ data: text })
  await wait(10)
  act(() => edit((data) => ({ ...data, settings: { ...data.settings, units: 'km' } })))
  await wait(489)
  expect(screen.toJSON()).toBeNull()
  await wait(1)
  expect(card('Maya')).toBeOnTheScreen()
  expect(await stored()).toMatchObject({
    runners: [aRunner()],
    sightings,
    settings: { units: 'km', onboarded: true },
  })
})
