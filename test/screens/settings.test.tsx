import { act, screen, within } from '@testing-library/react-native'
import { openBrowserAsync } from 'expo-web-browser'
import { Linking } from 'react-native'
import { CREDITS } from '@/data/credits'
import { makeFormat } from '@/domain/format'
import { fromStoredText } from '@/domain/storedData'
import { MINUTE } from '@/domain/time'
import { navigationRef } from '@/navigation/routes'
import { storage } from '@/services/storage'
import { tap, wait } from '../setup/harness'
import { notificationCenter } from '../standin/notificationCenter'
import { ALLOWED, REFUSED, reportPosition, setLocationPermission } from '../support/phoneLocation'
import { at, planOf, someData } from '../support/raceDay'
import { openSettings } from '../support/settingsScreen'

/** Maya's first trip, with the default settings. */
const { leaveBy, trip } = planOf(someData(), at('8:00')).hero.target.journey
const FINISH_ALERT = at('13:35')

const { clock } = makeFormat({ hour12: true, units: 'mi' })
const leaveByPlus = (minutes: number) => leaveBy + minutes * MINUTE
const button = (name: string | RegExp) => screen.getByRole('button', { name })
const savedSettings = async () => fromStoredText(await storage.read()).data.settings

/** Visits Maya's dashboard, checks it, and comes back. */
async function onDashboard(check: () => void) {
  act(() => navigationRef.navigate('Dashboard', { runnerId: 'maya' }))
  await wait(1000)
  check()
  await tap('Back')
}

const expectHero = (name: RegExp) =>
  onDashboard(() => expect(screen.getByRole('heading', { name })).toBeOnTheScreen())

const expectLeaveTime = (time: number) => expectHero(new RegExp(`^Leave by ${clock(time)}`))

async function pendingAlerts() {
  await wait(1000)
  return notificationCenter.pending().map(({ at }) => at)
}

describe('each setting', () => {
  it.each([
    ['Decrease alert lead', 0, 'leadMinutes', 1],
    ['Increase alert lead', 30, 'leadMinutes', 29],
    ['Decrease safety buffer', 0, 'bufferMinutes', 1],
    ['Increase safety buffer', 20, 'bufferMinutes', 19],
  ])('"%s" stops at %i, which is saved', async (name, limit, setting, from) => {
    await openSettings(someData({ settings: { [setting]: from } }))
    await tap(name)
    await tap(name)
    expect(button(name)).toBeDisabled()
    expect(screen.getByText(`${limit} min`)).toBeOnTheScreen()
    expect(await savedSettings()).toMatchObject({ [setting]: limit })
  })

  it('a longer buffer brings the leave time forward by as much', async () => {
    await openSettings()
    await expectLeaveTime(leaveBy)
    await tap('Increase safety buffer')
    await tap('Increase safety buffer')
    await expectLeaveTime(leaveByPlus(-2))
  })

  it('without the allowances, the leave time has no wait for a train', async () => {
    await openSettings()
    await tap('Allow for train waits and early runners', 'switch')
    expect(trip.waitMinutes).toBeGreaterThan(0)
    await expectLeaveTime(leaveByPlus(trip.waitMinutes))
  })

  it('the lead moves the alert, and not the leave time', async () => {
    notificationCenter.permission = 'granted'
    await openSettings()
    expect(await pendingAlerts()).toEqual([leaveByPlus(-5), FINISH_ALERT])
    await tap('Increase alert lead')
    expect(await pendingAlerts()).toEqual([leaveByPlus(-6), FINISH_ALERT])
    await expectLeaveTime(leaveBy)
  })

  it('the lead decides when the dashboard turns urgent', async () => {
    await openSettings(someData(), leaveByPlus(-6))
    await onDashboard(() => expect(screen.queryByText('Time to go')).toBeNull())
    await tap('Increase alert lead')
    await onDashboard(() => expect(screen.getByText('Time to go')).toBeOnTheScreen())
  })

  it('the finish alert is canceled and set again by its switch', async () => {
    notificationCenter.permission = 'granted'
    await openSettings()
    await tap('Finish alert', 'switch')
    expect(await pendingAlerts()).toEqual([leaveByPlus(-5)])
    await tap('Finish alert', 'switch')
    expect(await pendingAlerts()).toEqual([leaveByPlus(-5), FINISH_ALERT])
  })

  it('kilometers replace miles', async () => {
    await openSettings()
    await tap('Kilometers', 'radio')
    await onDashboard(() => {
      expect(screen.getByText(/Km 8\.5/)).toBeOnTheScreen()
      expect(screen.queryByText(/Mile \d/)).toBeNull()
    })
  })
})

describe('the starting station', () => {
  it('becomes the start of the trip', async () => {
    await openSettings(someData({ whereabouts: {} }))
    await tap(/Pick where your trips start/)
    await tap(/^14 St-Union Sq/)
    expect(button('Starting station')).toHaveTextContent(/Trips start from 14 St-Union Sq/)
    await expectHero(/from 14 St-Union Sq/)
  })

  it('holds for today only while location works, and says so', async () => {
    setLocationPermission(ALLOWED)
    await openSettings(someData({ whereabouts: {} }), at('23:59'))
    await reportPosition()
    await tap('Starting station')
    await tap(/^14 St-Union Sq/)
    expect(button('Starting station')).toHaveTextContent(/Union Sq .* for today only/)
    await wait(MINUTE)
    expect(button('Starting station')).toHaveTextContent(/Trips start from your location/)
  })
})

describe.each(['Location', 'Notifications'])('the %s permission', (name) => {
  it('is asked for from its row', async () => {
    await openSettings()
    expect(within(button(name)).getByText('Off')).toBeOnTheScreen()
    await tap(name)
    expect(within(button(name)).getByText('Allowed')).toBeOnTheScreen()
  })

  it.each([
    ['Allowed', ALLOWED],
    ['Blocked', REFUSED],
  ])("leads to the phone's settings when it is %s", async (word, answer) => {
    const openPhoneSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
    setLocationPermission(answer)
    notificationCenter.permission = answer.status
    await openSettings()
    expect(within(button(name)).getByText(word)).toBeOnTheScreen()
    await tap(name)
    expect(openPhoneSettings).toHaveBeenCalledTimes(1)
  })
})

describe('About', () => {
  function expectStatements() {
    for (const words of [
      /Version 1\.0\.0/,
      /independent, and not affiliated with the race organizer or the transit agency/,
      /All times are estimates/,
      /collects no data/,
    ]) {
      expect(screen.getByText(words)).toBeOnTheScreen()
    }
  }

  it('gives the version and the statements, as Settings does', async () => {
    await openSettings()
    expectStatements()
    await tap('About Cheerstop')
    expectStatements()
  })

  it("shows every credit, and links to OpenStreetMap's terms", async () => {
    jest.mocked(openBrowserAsync).mockResolvedValue({ type: 'opened' })
    await openSettings()
    await tap('About Cheerstop')
    for (const { text } of CREDITS) expect(screen.getByText(text)).toBeOnTheScreen()
    await tap('OpenStreetMap copyright')
    expect(openBrowserAsync).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright')
  })
})
