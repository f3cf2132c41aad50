import { expect, it } from 'vitest'
import {
  aSighting,
  at,
  format,
  JANUARY,
  planOf,
  someData,
  startingAt,
} from '../../test/support/raceDay'
import { summarizeRunner } from './runnerSummary'
import { DAY, MINUTE } from './time'

const summaryOf = (changes, now) =>
  summarizeRunner(planOf(someData(changes), now, { status: 'off' }), format)

it('gives the date before race day only', () => {
  expect(summaryOf({}, JANUARY)).toMatchObject({ title: 'Bay Ridge', date: 'Sunday, November 7' })
  expect(summaryOf({}, at('6:00'))).toMatchObject({ title: 'Bay Ridge', date: undefined })
})

it('counts down in words once leaving is urgent', () => {
  const { leaveBy } = planOf(someData(), at('10:43')).hero.target.journey
  const notes = [6, 5, 0].map((minutes) => summaryOf({}, leaveBy - minutes * MINUTE).note)
  expect(notes).toEqual([undefined, 'Leave in 5 min', 'Leave now'])
})

it("names the runner's next spot, and no leave time, without an origin", () => {
  expect(summaryOf({ whereabouts: {} }, at('9:00'))).toEqual({
    label: 'Next spot',
    title: 'Bay Ridge',
    detail: '10:16–10:20',
    note: "Tap to say where you'll start",
  })
})

it('says when to be there on the way, and how long to watch at the spot', () => {
  const spotId = 'williamsburg'
  const from = { kind: 'station', stationId: '635' }
  const heading = { spotId, runnerId: 'maya', from, leftAt: at('11:00'), dueAt: at('11:16') }
  expect(summaryOf({ whereabouts: { ...startingAt('635'), heading } }, at('11:05'))).toMatchObject({
    label: 'On your way',
    title: 'Williamsburg',
    timeLabel: 'Be there by',
    time: '11:20',
  })
  const overdue = summaryOf({ whereabouts: { heading } }, at('11:21'))
  expect(overdue.timeLabel).toBe('Watch until')

  const there = { whereabouts: { checkIn: { spotId, at: at('11:16') } } }
  const { passing } = planOf(someData(there), at('11:36')).hero.target
  expect(summaryOf(there, at('11:36'))).toMatchObject({
    label: 'Stay here',
    time: format.watchEnd(passing),
    note: 'May be running late',
  })
})

it('points to the finish area when nothing can be reached', () => {
  expect(summaryOf({}, at('13:20'))).toMatchObject({
    title: 'Head to the finish area',
    detail: 'Finishes 13:35–13:55',
  })
})

it('tells a finish that was seen from one that is an estimate', () => {
  const sightings = [aSighting(planOf(someData(), JANUARY).spots.at(-1).spot.id, '13:43:20')]
  expect(summaryOf({ sightings }, at('13:50'))).toEqual({
    label: 'Finished',
    title: 'At 13:43',
    detail: 'Meet 14:13–14:43',
    timeLabel: 'Time',
    time: '3:58:20',
  })
  expect(summaryOf({}, at('12:00') + DAY)).toEqual({
    label: 'Likely finished',
    title: 'Around 13:45',
    detail: 'The 2027 race',
    timeLabel: 'Estimate',
    time: '4:00',
  })
})
