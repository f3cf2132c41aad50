import { act, screen } from '@testing-library/react-native'
import * as Location from 'expo-location'
import * as Notifications from 'expo-notifications'
import { BackHandler } from 'react-native'
import { TAB_ROLE } from '@/constants/platform'
import { fromStoredText } from '@/domain/storedData'
import { storage } from '@/services/storage'
import { launchApp, tap, wait } from '../setup/harness'
import { notificationCenter } from '../standin/notificationCenter'
import { ALLOWED, REFUSED, reportPosition, setLocationPermission } from '../support/phoneLocation'
import { someData } from '../support/raceDay'

const locationPrompt = jest.mocked(Location.requestForegroundPermissionsAsync)
const alertPrompt = jest.mocked(Notifications.requestPermissionsAsync)

const saved = async () => fromStoredText(await storage.read()).data
const expectStep = (step: number) =>
  expect(screen.getByLabelText(`Step ${step} of 3`)).toBeOnTheScreen()

async function tapThrough(...buttons: string[]) {
  for (const button of buttons) await tap(button)
}

async function expectEmptyRunners() {
  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveTextContent('Runners')
  expect(screen.getByText("Add the runner you're cheering for")).toBeOnTheScreen()
  expect((await saved()).settings.onboarded).toBe(true)
}

it('says what the app does and why it asks, each with a picture, before any prompt', async () => {
  await launchApp()
  expect(screen.getByText(/12 spots along the New York City Marathon/)).toBeOnTheScreen()
  expect(screen.getByRole('img', { name: /train overtakes the runners/ })).toBeOnTheScreen()
  await tap('Get started')
  expect(screen.getByText(/finds the nearest station/)).toBeOnTheScreen()
  expect(screen.getByRole('img', { name: /map of one trip/ })).toBeOnTheScreen()
  await tap('Not now')
  expect(screen.getByText(/tell you when to leave/)).toBeOnTheScreen()
  expect(screen.getByRole('img', { name: /a phone rings/ })).toBeOnTheScreen()
})

it.each([
  ['Use my location', 'Turn on alerts', 1, 1],
  ['Not now', 'Turn on alerts', 0, 1],
  ['Use my location', 'Not now', 1, 0],
  ['Not now', 'Not now', 0, 0],
])('reaches the empty Runners tab by "%s" and "%s"', async (location, alerts, ...prompts) => {
  await launchApp()
  await tapThrough('Get started', location, alerts)
  await expectEmptyRunners()
  expect([locationPrompt, alertPrompt].map(({ mock }) => mock.calls.length)).toEqual(prompts)
})

it.each([
  ['are refused', async () => REFUSED],
  ['fail', () => Promise.reject(new Error('No activity'))],
])('leads on when both prompts %s', async (_, answer) => {
  locationPrompt.mockImplementation(answer)
  alertPrompt.mockImplementation(answer)
  await launchApp()
  await tapThrough('Get started', 'Use my location', 'Turn on alerts')
  await expectEmptyRunners()
})

it('can skip an unanswered prompt, whose late answer turns no page', async () => {
  let answer
  locationPrompt.mockReturnValue(new Promise((resolve) => (answer = resolve)))
  await launchApp()
  await tapThrough('Get started', 'Use my location')
  expectStep(2)
  await tap('Not now')
  answer(ALLOWED)
  await wait()
  expectStep(3)
})

it('offers no prompt that the system has already answered', async () => {
  setLocationPermission(ALLOWED)
  notificationCenter.permission = 'denied'
  await launchApp()
  await tap('Get started')
  expect(screen.getByText('Location is on.')).toBeOnTheScreen()
  await tap('Continue')
  expect(screen.getByText(/^Notifications are blocked/)).toBeOnTheScreen()
  expect(screen.queryByText('Turn on alerts')).toBeNull()
  await tap('Not now')
  await expectEmptyRunners()
})

it("goes back by its own button and by the phone's", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener')
  await launchApp()
  await tapThrough('Get started', 'Not now', 'Back')
  expectStep(2)
  const [, onBackPress] = listen.mock.lastCall
  act(() => void onBackPress())
  expectStep(1)
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull()
})

it('stores no position until it is done', async () => {
  await launchApp()
  await tapThrough('Get started', 'Use my location')
  await reportPosition()
  expect(await storage.read()).toBeNull()
  await tap('Not now')
  await reportPosition()
  expect((await saved()).whereabouts.fix).toMatchObject({ lat: 40.7557 })
})

it('shows on the first launch only', async () => {
  await launchApp({ data: someData({ runners: [] }) })
  await expectEmptyRunners()
})
