import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { AppState } from 'react-native'
import { withoutRunner, withRunner } from '@/domain/edits/runners'
import { MINUTE, SECOND } from '@/domain/time'
import { navigationRef } from '@/navigation/routes'
import { sendTestAlert } from '@/stores/alertStore'
import { PAINT_FIRST } from '@/stores/alertTriggers'
import { endRehearsal, setRehearsalTime, startRehearsal } from '@/stores/rehearsal'
import { currentData, edit, keeper } from '@/stores/userDataStore'
import { launchApp, tap, wait } from '../setup/harness'
import { notificationCenter as phone } from '../standin/notificationCenter'
import { aRunner, aSighting, at, JANUARY, someData } from '../support/raceDay'

const LEAVE = 'Leave by 9:20 AM for Maya'
const FINISH = 'Maya should be finishing'
const TAP_ON_MAYA = { notification: { request: { content: { data: { runnerId: 'maya' } } } } }
const MAYAS_DASHBOARD = { name: 'Dashboard', params: { runnerId: 'maya' } }

const titles = (alerts) => alerts.map(({ title }) => title)
const banner = (title = LEAVE) => screen.queryByText(title)
const appStateListeners = new Set()

async function launch(permission, now, data = someData()) {
  phone.permission = permission
  await launchApp({ data, now, route: ['About'] })
  await wait(PAINT_FIRST)
}

async function after(action) {
  await act(async () => action())
  await wait(PAINT_FIRST)
}

async function moveTo(state) {
  AppState.currentState = state
  act(() => appStateListeners.forEach((listener) => listener(state)))
  await wait()
}

beforeEach(() => {
  AppState.currentState = 'active'
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  })
})

describe('with permission', () => {
  it('shows an alert once, through the system alone', async () => {
    await launch('granted', at('9:14'))
    expect(phone.pending()).toMatchObject([{ title: LEAVE, at: at('9:15') }, { title: FINISH }])
    await wait(3 * MINUTE)
    expect(titles(phone.fired())).toEqual([LEAVE])
    expect(banner()).toBeNull()
  })

  it('deletes sightings and alerts with their runner (acceptance check 11)', async () => {
    await launch('granted', at('10:20'), someData({ sightings: [aSighting('bay-ridge', '10:18')] }))
    jest.setSystemTime(phone.pending()[0].at)
    expect([phone.tray().length, phone.pending().length]).toEqual([1, 1])
    await after(() => edit((data) => withoutRunner(data, 'maya')))
    expect(currentData()).toMatchObject({ runners: [], sightings: [], notifications: [] })
    expect([phone.tray(), phone.pending()]).toEqual([[], []])
  })

  it('leaves nothing anywhere after all data is deleted', async () => {
    await launch('granted', at('9:17'))
    await after(sendTestAlert)
    expect(phone.tray()).toHaveLength(2)
    await after(() => keeper.erase())
    await wait(MINUTE)
    expect([phone.tray(), phone.pending(), await AsyncStorage.getAllKeys()]).toEqual([[], [], []])
  })

  it('lets the screen paint first, but catches up before resting in a pocket', async () => {
    await launch('granted', at('9:00'))
    act(() => edit((data) => withRunner(data, aRunner({ name: 'Mia' }))))
    await wait()
    expect(titles(phone.pending())).toEqual([LEAVE, FINISH])
    await moveTo('background')
    expect(titles(phone.pending())[0]).toBe('Leave by 9:20 AM for Mia')

    jest.clearAllMocks()
    await wait(5 * MINUTE)
    expect(Notifications.getAllScheduledNotificationsAsync).not.toHaveBeenCalled()
    await moveTo('active')
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2)
  })

  it('opens the runner on a tap', async () => {
    await launch('granted', at('9:17'))
    const [onResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall
    await after(() => onResponse(TAP_ON_MAYA))
    expect(navigationRef.getCurrentRoute()).toMatchObject(MAYAS_DASHBOARD)
  })

  it('opens the runner from a cold start, over the tabs', async () => {
    Notifications.getLastNotificationResponse.mockReturnValue(TAP_ON_MAYA)
    await launchApp({ data: someData() })
    expect(navigationRef.getRootState().routes).toMatchObject([{ name: 'Tabs' }, MAYAS_DASHBOARD])
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()
  })
})

describe('without permission', () => {
  it('shows a banner on any screen, which opens the runner', async () => {
    await launch('denied', at('9:14'))
    expect(banner()).toBeNull()
    await wait(MINUTE)
    await tap(/^Leave by 9:20 AM for Maya\. Due at Bay Ridge/)
    expect(navigationRef.getCurrentRoute()).toMatchObject(MAYAS_DASHBOARD)
    await wait(MINUTE)
    expect(banner()).toBeNull()
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()
  })

  it('keeps the banner until the leave time has gone', async () => {
    await launch('denied', at('9:19'))
    await wait(MINUTE)
    expect(banner()).toBeOnTheScreen()
    await wait(MINUTE)
    expect(banner()).toBeNull()
  })

  it('stacks alerts that come together', async () => {
    const runners = ['Maya', 'Ben', 'Cy'].map((name) => aRunner({ id: name, name }))
    await launch('denied', at('9:15'), someData({ runners }))
    expect(screen.getByText('2 more for Ben and Cy')).toBeOnTheScreen()
    await tap('Dismiss alert')
    expect(banner('Leave by 9:20 AM for Ben')).toBeOnTheScreen()
    await tap('Dismiss all')
    await wait(MINUTE)
    expect(banner(/^Leave by .* for /)).toBeNull()
  })

  it('sets the alerts on the way back from the system settings', async () => {
    await launch('denied', at('9:00'))
    await moveTo('background')
    phone.permission = 'granted'
    await moveTo('active')
    expect(titles(phone.pending())).toEqual([LEAVE, FINISH])
  })
})

it('rehearses with banners alone, played or scrubbed, and spares the real alerts', async () => {
  await launch('granted', JANUARY)
  jest.clearAllMocks()
  const scrubTo = (clock) => after(() => setRehearsalTime(at(clock), false))

  await after(startRehearsal)
  await scrubTo('9:13')
  expect(banner()).toBeNull()
  await tap('Play')
  await wait(1.5 * SECOND)
  await tap('Dismiss alert')
  await wait(SECOND)
  expect(banner()).toBeNull()

  await scrubTo('13:40')
  expect(banner(FINISH)).toBeOnTheScreen()
  await scrubTo('9:15')
  expect(banner()).toBeOnTheScreen()
  await scrubTo('9:00')
  await after(sendTestAlert)
  expect(banner('This is a test alert')).toBeOnTheScreen()
  await after(endRehearsal)

  expect(screen.queryByLabelText('Dismiss alert')).toBeNull()
  expect(titles(phone.pending())).toEqual([LEAVE, FINISH])
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()
  expect(AsyncStorage.setItem).not.toHaveBeenCalled()
})
