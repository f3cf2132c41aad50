import { expect, it } from 'vitest'
import { nextRaceOf } from './nextRace'

const countdownAt = (time: string) => nextRaceOf(Date.parse(time))

it.each([
  ['2027-01-07T12:00-05:00', 2027, 304, 'that day'],
  ['2027-11-05T23:59-04:00', 2027, 2, 'that day'],
  ['2027-11-06T23:59-04:00', 2027, 1, 'tonight'],
  ['2027-11-07T01:59-04:00', 2027, 0, 'tonight'],
  ['2027-11-07T01:00-05:00', 2027, 0, 'done'],
  ['2027-11-07T23:59-05:00', 2027, 0, 'done'],
  ['2027-11-08T00:00-05:00', 2028, 363, 'that day'],
])('at %s counts to the race of %i, %i days away', (time, raceYear, days, clockChange) => {
  expect(countdownAt(time)).toMatchObject({ raceYear, days, clockChange })
})

it('fills the ring from one race to the next', () => {
  expect(countdownAt('2027-11-07T12:00-05:00').fraction).toBe(1)
  expect(countdownAt('2027-11-08T12:00-05:00').fraction).toBe(1 / 364)
})
