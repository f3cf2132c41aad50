import { expect, it } from 'vitest'
import { at } from '../../test/support/raceDay'
import { formatRaceTime, formatList, formatMinutes, makeFormat } from './format'

const american = makeFormat({ hour12: true, units: 'mi' })
const metric = makeFormat({ hour12: false, units: 'km' })

it('carries sixty seconds of a pace into its minutes', () => {
  expect(metric.pace(299.6)).toBe('5:00/km')
  expect(american.pace(335.3)).toBe('9:00/mi')
})

it("follows the phone's clock style", () => {
  expect([at('9:05'), at('12:00'), at('13:07:59')].map(american.clock)).toEqual([
    '9:05 AM',
    '12:00 PM',
    '1:07 PM',
  ])
  expect([at('9:05'), at('13:07:59')].map(metric.clock)).toEqual(['09:05', '13:07'])
})

it('rounds a range to the nearest minute and the end of the watch up', () => {
  expect(american.range({ earliest: at('11:54:30'), latest: at('12:05:29') })).toBe(
    '11:55–12:05 PM',
  )
  expect(american.watchEnd({ watchUntil: at('11:41:01') })).toBe('11:42 AM')
})

it('writes distances in the chosen units', () => {
  expect([20, 580].map(american.length)).toEqual(['70 ft', '0.4 mi'])
  expect([580, 996].map(metric.length)).toEqual(['580 m', '1.0 km'])
  expect([american.courseMark(18_379), metric.courseMark(18_379)]).toEqual(['Mile 11.4', 'Km 18.4'])
})

it('writes lengths of time and lists', () => {
  expect([14_700, 14_399, 14_399.6].map(formatRaceTime)).toEqual(['4:05', '3:59:59', '4:00'])
  expect([18, 120, 846].map(formatMinutes)).toEqual(['18 min', '2 h', '14 h 6 min'])
  expect(formatList(['D'], 'or')).toBe('D')
  expect(formatList(['D', 'N', 'R'], 'or')).toBe('D, N or R')
})
