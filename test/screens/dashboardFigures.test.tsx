// Worked examples on a straight test course, where a spot can stand at any distance.
import { screen } from '@testing-library/react-native'
import { atlas } from '@/data/atlas'
import { expectSentence, expectText, openDashboard } from '../support/dashboardScreens'
import { aRunner, at, someData, startingAt, straightCourse } from '../support/raceDay'

const realAtlas = { ...atlas }
const layCourse = (tripMinutes) => Object.assign(atlas, straightCourse([16_878], tripMinutes))
const fromHome = (runner) =>
  someData({
    runners: [aRunner({ waveId: '1', goalSeconds: 15_000, ...runner })],
    whereabouts: startingAt('home'),
  })

afterEach(() => Object.assign(atlas, realAtlas))

// The buffer of 5 counts once: on top of a 40-minute trip, or inside 40 minutes of travel.
test.each([
  [40, '11:15'],
  [35, '11:20'],
])('acceptance check 5: a range from 12:00 and a %i-minute trip give %s', async (trip, leave) => {
  layCourse(trip)
  await openDashboard(at('10:43'), fromHome({ startOverride: at('10:24') }))
  expectText('12:00–12:08 PM')
  expectText(`Leave by ${leave} AM`)
})

test.each([
  ['UTC', 0, 1],
  ['Los Angeles', 480, 1],
  ['Tokyo', -540, 1],
  ['New York', 300, 0],
])("a phone in %s shows New York's times, and says so if they differ", async (_, offset, notes) => {
  const zone = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset)
  layCourse(35)
  await openDashboard(at('9:30'), fromHome())
  zone.mockRestore()
  expectText('9:10 AM')
  expectText('10:46–10:54 AM')
  expectText('Leave by 10:06 AM')
  expect(screen.queryAllByText(/New York time/)).toHaveLength(notes)
})

test('the countdown includes the hour that the clocks go back', async () => {
  layCourse(35)
  await openDashboard(Date.parse('2027-11-06T21:00-04:00'), fromHome())
  expectSentence(/^Leave by 10:06 AM on Sunday, November 7, in 14 h 6 min,/)
})

test('stored settings without a buffer take the default one', async () => {
  layCourse(35)
  const stored = { ...fromHome(), version: 1, settings: { leadMinutes: 0, onboarded: true } }
  await openDashboard(at('10:05'), JSON.stringify(stored))
  expectText('Leave by 10:06 AM')
  expectText('Buffer 5')
  expect(screen.queryByText('Time to go')).toBeNull()
})
