import { act, screen } from '@testing-library/react-native'
import { useNetworkState } from 'expo-network'
import { AppState } from 'react-native'
import { MINUTE, SECOND } from '@/domain/time'
import { navigationRef } from '@/navigation/routes'
import { launchApp, wait } from '../setup/harness'
import { standInSource } from '../standin/arrivals'
import { at, someData } from '../support/raceDay'

jest.mock('@/services/arrivals', () => ({
  arrivalsSource: jest.requireActual('../standin/arrivals').standInSource,
}))

const NO_LIVE_DATA = 'No live data — check station signs'
const ALERT = 'Trains skip 110 St'
const getArrivals = jest.spyOn(standInSource, 'getArrivals')

const nextTrains = () => screen.queryByLabelText('Next trains')
/** A reply reaches the screen on a timer that starts after the render. */
const pass = async (milliseconds = 0) => {
  await wait(milliseconds)
  await wait(1)
}

async function openSpot(settings) {
  globalThis.arrivalsStandIn = settings
  const route = ['Spot', { runnerId: 'maya', spotId: 'east-harlem' }]
  await launchApp({ data: someData(), now: at('10:43'), route })
  await pass()
}

async function goTo(...route) {
  act(() => navigationRef.navigate(...route))
  await pass()
}

async function setAppState(state) {
  AppState.currentState = state
  const { calls } = jest.mocked(AppState.addEventListener).mock
  act(() => calls.forEach(([event, listener]) => event === 'change' && listener(state)))
  await pass()
}

it('lists the destination and minutes of each train in the next half hour', async () => {
  await openSpot({})
  expect(nextTrains()).toHaveTextContent(
    /^6Pelham Bay Park2 min6Brooklyn Bridge-City Hall5 min.*19 min$/,
  )
  expect(getArrivals.mock.calls).toEqual([['623', at('10:43')]])
})

it('acceptance 7: an alert shows only once the arrivals are emptied', async () => {
  await openSpot({ alert: ALERT })
  expect(nextTrains()).toBeVisible()
  expect(screen.queryByText(ALERT)).toBeNull()
  globalThis.arrivalsStandIn.mode = 'empty'
  await pass(30 * SECOND)
  expect(screen.getByText(ALERT)).toBeVisible()
})

it('does not take an unreachable source for a station without trains', async () => {
  await openSpot({ mode: 'unreachable', alert: ALERT })
  expect(screen.getByText(NO_LIVE_DATA)).toBeVisible()
  expect(screen.queryByText(ALERT)).toBeNull()
})

it('asks nothing while offline', async () => {
  jest.mocked(useNetworkState).mockReturnValue({ isInternetReachable: false })
  await openSpot({})
  expect(screen.getByText(NO_LIVE_DATA)).toBeVisible()
  expect(getArrivals).not.toHaveBeenCalled()
})

it('dates the last trains after two minutes without news, and recovers', async () => {
  await openSpot({})
  globalThis.arrivalsStandIn.mode = 'unreachable'
  await pass(90 * SECOND)
  expect(screen.getByText('Live')).toBeVisible()
  await pass(MINUTE)
  expect(screen.getByText('as of 10:43 AM')).toBeVisible()
  globalThis.arrivalsStandIn = {}
  await pass(30 * SECOND)
  expect(screen.getByText('Live')).toBeVisible()
})

it('waits for a slow reply without asking over it', async () => {
  await openSpot({ mode: 'slow' })
  await pass(31 * SECOND)
  expect(screen.getByText('Checking for trains…')).toBeVisible()
  await pass(5 * SECOND)
  expect(nextTrains()).toHaveTextContent(/Pelham Bay Park/)
  expect(getArrivals).toHaveBeenCalledTimes(1)
})

it('keeps a slow reply off another station', async () => {
  await openSpot({ mode: 'slow' })
  globalThis.arrivalsStandIn = {}
  await goTo('Spot', { runnerId: 'maya', spotId: 'williamsburg' })
  await pass(36 * SECOND)
  expect(nextTrains()).toHaveTextContent(/Canarsie/)
  expect(nextTrains()).not.toHaveTextContent(/Pelham/)
})

it('gives up on a reply after a minute, and never lets it replace a newer one', async () => {
  let answerLate
  getArrivals.mockImplementationOnce(() => new Promise((resolve) => (answerLate = resolve)))
  await openSpot({ alert: ALERT })
  await pass(91 * SECOND)
  answerLate([])
  await pass()
  expect(nextTrains()).toHaveTextContent(/Pelham Bay Park/)
  expect(screen.queryByText(ALERT)).toBeNull()
})

it.each([
  ['under another screen', () => goTo('About'), () => act(() => navigationRef.goBack())],
  ['in the background', () => setAppState('background'), () => setAppState('active')],
])('refreshes every 30 seconds, but not %s', async (_, leave, comeBack) => {
  await openSpot({})
  await pass(61 * SECOND)
  expect(getArrivals).toHaveBeenCalledTimes(3)
  await leave()
  await pass(5 * MINUTE)
  expect(getArrivals).toHaveBeenCalledTimes(3)
  await comeBack()
  await pass()
  expect(getArrivals).toHaveBeenCalledTimes(4)
})
