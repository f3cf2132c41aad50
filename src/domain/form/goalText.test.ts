import fc from 'fast-check'
import { expect, it } from 'vitest'
import { formatRaceTime } from '../format'
import { readGoal } from './goalText'

const read = (typed) => {
  const reading = readGoal(typed)
  return reading.kind === 'goal' ? formatRaceTime(reading.seconds) : reading.message
}

it.each(
  `4:05|04:05|4:05:00|4h05|4h 5m|405|0405| 4 : 05 |4 05|4;05|4H05|4:05h|4 hr 5 min|4.05.00|245 min
4 hours and 5 minutes|4h05m00s|４：０５|٤:٠٥|\u200e4:05\u00a0`.split(/[|\n]/),
)('reads %j as 4:05', (typed) => expect(read(typed)).toBe('4:05'))

it.each([
  ['4', '4:00'],
  ['4 hours', '4:00'],
  ['4.00', '4:00'],
  ['10', '10:00'],
  ['1000', '10:00'],
  ['4.5h', '4:30'],
  ['4.75', '4:45'],
  ['3:59:59', '3:59:59'],
])('reads %j as %s', (typed, goal) => expect(read(typed)).toBe(goal))

it('takes both limits', () => {
  expect(['2:00', '3:05', '10:00'].map((typed) => readGoal(typed).seconds)).toEqual([
    7200, 11_100, 36_000,
  ])
})

it.each([
  ['4.30', 'Do you mean 4:30 or 4:18?'],
  ['4,5', 'Do you mean 4:30 or 4:05?'],
  ['4:5', 'Do you mean 4:05 or 4:50?'],
])('asks what %j means', (typed, question) => expect(read(typed)).toBe(question))

it.each(['4:10:00:00', '4:', ':30', '-4:00', 'abc', '', '4'.repeat(100_000)])(
  'refuses malformed goal %#',
  (typed) => expect(read(typed)).toBe('Enter the goal as hours and minutes, like 4:05.'),
)

it('names the limit that a goal breaks', () => {
  expect(read('4:60')).toMatch(/go up to 59/)
  expect(['1:59', '10:01'].map(read)).toEqual(Array(2).fill('Enter a goal between 2:00 and 10:00.'))
})

it('reads back every goal that it writes', () => {
  fc.assert(
    fc.property(fc.integer({ min: 7200, max: 36_000 }), (seconds) => {
      expect(readGoal(formatRaceTime(seconds))).toEqual({ kind: 'goal', seconds })
    }),
  )
})

it('gives a goal within the limits or a message, whatever is typed', () => {
  const figures = fc.string({ unit: fc.constantFrom(...'0123456789:., hm'), maxLength: 8 })
  fc.assert(
    fc.property(fc.oneof(figures, fc.string({ unit: 'binary' })), (typed) => {
      const { seconds, message } = readGoal(typed)
      return message
        ? seconds === undefined
        : Number.isInteger(seconds) && seconds >= 7200 && seconds <= 36_000
    }),
    { numRuns: 5000 },
  )
})
