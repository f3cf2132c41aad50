import { fireEvent, screen } from '@testing-library/react-native'
import { useNetworkState } from 'expo-network'
import { openBrowserAsync } from 'expo-web-browser'
import { Linking, Platform, Share } from 'react-native'
import { LINKS } from '@/data/links'
import { navigationRef } from '@/navigation/routes'
import { currentData } from '@/stores/userDataStore'
import { launchApp, pickTime, tap } from '../setup/harness'
import { aRunner, aSighting, at, JANUARY, someData, startingAt } from '../support/raceDay'

const NO_LIVE_DATA = 'No live data — check station signs'

const openSpot = (spotId, { data = someData(), now = at('10:43'), runnerId = 'maya' } = {}) =>
  launchApp({ data, now, route: ['Spot', { runnerId, spotId }] })
const expectText = (...texts) =>
  texts.forEach((text) => expect(screen.getByText(text)).toBeVisible())

it('gives the times, the walk, the way there and the scheduled trains', async () => {
  await openSpot('east-harlem')
  expectText(
    'Spot 8 of 12 · Mile 18.6 · Manhattan',
    '12:29–12:42 PM',
    /^Keep watching until/,
    'Leave by',
    '10 min · 0.4 mi',
    'Get off at 110 St',
    "West side, runner's left",
    'Not step-free',
    NO_LIVE_DATA,
    'Scheduled on Sundays',
    'Pelham Bay Park',
  )
  await tap('Check for weekend changes', 'link')
  expect(openBrowserAsync).toHaveBeenCalledWith(LINKS.serviceChanges)
})

it('acceptance 8: offline, the message shows and the map and walk still render', async () => {
  jest.mocked(useNetworkState).mockReturnValue({ isConnected: false, isInternetReachable: false })
  await openSpot('east-harlem')
  const map = screen.getByRole('img', { name: /^Map of First Avenue & East 110th Street/ })
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 358 } } })
  expect(map.findAllByType('RNSVGPath').length).toBeGreaterThan(0)
  expect(map.findAllByType('MapView')).toEqual([])
  expectText(NO_LIVE_DATA, '10 min · 0.4 mi', 'Walk three long blocks east')
})

it("sends an orange bib's spectator up the west stairs", async () => {
  await openSpot('atlantic', { data: someData({ runners: [aRunner({ bibColor: 'orange' })] }) })
  expectText(/stairs on the west side/, "West side, runner's left")
  expect(screen.queryByText(/east side/i)).toBeNull()
})

it('shows the way from the station without an origin, and offers the picker', async () => {
  await openSpot('east-harlem', { data: someData({ whereabouts: {} }) })
  expectText('From 110 St station', 'Walk three long blocks east')
  expect(screen.queryByText('Leave by')).toBeNull()
  await tap('Pick a station')
  await tap(/Union Sq/)
  expectText('From 14 St-Union Sq', 'Leave by')
})

it('holds the steps still once the trip is under way', async () => {
  const from = { kind: 'station', stationId: 'L08' }
  const heading = {
    spotId: 'harlem',
    runnerId: 'maya',
    from,
    leftAt: at('10:30'),
    dueAt: at('11:15'),
  }
  await openSpot('harlem', { data: someData({ whereabouts: { ...startingAt('631'), heading } }) })
  expectText('On your way', 'Be there by', 'L train toward Manhattan')
})

it('opens transit directions to the station, and says so when it cannot', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true)
  await openSpot('east-harlem')
  await tap('Directions')
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr=40.79502,-73.94425&dirflg=r'
      : 'https://www.google.com/maps/dir/?api=1&destination=40.79502%2C-73.94425&travelmode=transit',
  )
  openURL.mockRejectedValueOnce(new Error('No app'))
  await tap('Directions')
  expect(screen.getByText(/^Couldn't open your maps app/)).toBeOnTheScreen()
})

it('tells the runner the mile, corner and side', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await openSpot('east-harlem')
  await tap(/^Tell your runner/)
  expect(share.mock.lastCall[0].message).toContain(
    'Mile 18.6: First Avenue & East 110th Street, on your left (west side).',
  )
})

it('makes a stop and clears it, ahead of race day', async () => {
  await openSpot('harlem', { now: JANUARY })
  expectText(/Sunday, November 7/)
  expect(screen.queryByText("I'm here")).toBeNull()
  await tap(/^Make this a stop/, 'switch')
  expect(currentData().stops).toEqual([{ runnerId: 'maya', spotId: 'harlem' }])
  await tap(/^Make this a stop/, 'switch')
  expect(currentData().stops).toEqual([])
})

it('drops the trip after "I\'m here"', async () => {
  await openSpot('harlem')
  await tap(/^I'm here/)
  expectText('You are here', "East side, runner's left")
  expect(screen.queryByText(/^Get off at/)).toBeNull()
})

it('records a sighting now', async () => {
  await openSpot('williamsburg', { now: at('11:30') })
  await tap('Saw them here')
  expect(currentData().sightings).toMatchObject([{ spotId: 'williamsburg', seenAt: at('11:30') }])
  expectText('You saw Maya', '11:30 AM')
})

it.each([
  [/^Saw them earlier/, []],
  [/^Edit this sighting/, [aSighting('bay-ridge', '10:18')]],
])("sets a sighting's time through %s", async (row, sightings) => {
  await openSpot('bay-ridge', { data: someData({ sightings }) })
  await tap(row)
  await pickTime('Time seen', at('10:20'))
  await tap(/^Save/)
  expect(currentData().sightings).toMatchObject([{ spotId: 'bay-ridge', seenAt: at('10:20') }])
})

it.each([
  ['runner', 'nobody', 'harlem'],
  ['spot', 'maya', 'nowhere'],
])('leads back from a link to an unknown %s', async (what, runnerId, spotId) => {
  await openSpot(spotId, { runnerId })
  expectText(`We can't find that ${what}`)
  await tap('Back to Runners')
  expect(navigationRef.getCurrentRoute().name).toBe('Runners')
})
