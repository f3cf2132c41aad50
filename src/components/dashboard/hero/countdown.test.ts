import { expect, test } from 'vitest'
import { at, JANUARY } from '../../../../test/support/raceDay'
import { countdownTo } from './countdown'

test.each([
  [JANUARY, '304', 'days', 'in 304 days'],
  [Date.parse('2027-11-06T09:00-04:00'), '1', 'day', 'in 1 day'],
  [at('8:02'), '2 h', '6 min', 'in 2 h 6 min'],
  [at('10:03:59'), '5', 'min', 'in 5 min'],
  [at('10:08:59'), 'Now!', '', 'now'],
])('at %i the ring for 10:08 reads %s %s', (now, figure, unit, words) => {
  expect(countdownTo(at('10:08'), now, 2027)).toMatchObject({ figure, unit, words })
})
