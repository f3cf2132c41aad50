import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { at } from '../../../test/support/raceDay'
import { formatRaceTime } from '../format'
import { elapsedInWords } from './sightingWords'
import { isPlainlyClockTime, readSplitTime } from './splitTimeText'
import { TIMING_MARKS } from './timingMarks'

const start = at('9:45')
const context = {
  raceYear: 2027,
  goalSeconds: 4 * 3600,
  start,
  courseMeters: 21_097,
  now: at('20:00'),
}
const read = (typed, kind, changes) => {
  const reading = readSplitTime(typed, kind, { ...context, ...changes })
  return reading.kind === 'time' ? reading.at : reading.message
}
const each = (rows) =>
  rows.flatMap(([forms, ...rest]) => forms.split('|').map((typed) => [typed, ...rest]))
const two = (figure) => String(figure).padStart(2, '0')
const parts = (seconds) => [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]

describe('a clock time', () => {
  it.each(
    each([
      [
        '1:05|1:05 pm|1:05PM|1:05 p.m.|105p|13:05|1305|105|13.05|13h05|01:05|13:05 pm|1:05 PM EST|１:０５',
        '13:05',
      ],
      ['1:05:30|1:05:30 pm|13:05:30|130530|1:05:30.4', '13:05:30'],
      ['11:37|1137|11:37 am', '11:37'],
      ['12|12:00|12 pm', '12:00'],
      ['9:30', '9:30'],
    ]),
  )('reads %j as %s', (typed, clock) => expect(read(typed, 'clock')).toBe(at(clock)))

  it('takes the evening when the morning was before the start', () => {
    expect(read('9:30', 'clock', { now: at('22:00') })).toBe(at('21:30'))
  })

  it.each(['25:00', '1:65', '1:5', '13:05 am', '1:05:99', 'soon'])('cannot be %j', (typed) => {
    expect(read(typed, 'clock')).toMatch(/doesn't read as a time of day/)
  })

  it('reads any second of the race in every form', () => {
    fc.assert(
      fc.property(fc.integer({ min: 10 * 3600, max: 20 * 3600 }), (second) => {
        const [hour, m, s] = parts(second).map(two)
        const twelve = `${hour % 12 || 12}:${m}:${s}`
        for (const typed of [
          `${hour}:${m}:${s}`,
          hour + m + s,
          twelve,
          `${twelve} ${hour < 12 ? 'AM' : 'pm'}`,
        ]) {
          expect(read(typed, 'clock')).toBe(at(`${hour}:${m}:${s}`))
        }
      }),
    )
  })

  it('is plain only with AM or PM', () => {
    const typed = ['1:05 pm', '11:05a', '1:05', '1h 52m', '1 hour a']
    expect(typed.filter(isPlainlyClockTime)).toEqual(['1:05 pm', '11:05a'])
  })
})

describe('an elapsed time', () => {
  it.each(
    each([
      ['1:52:30|01:52:30|1.52.30|15230|1h 52m 30s|112:30|1:52:30.4', 21_097, '1:52:30'],
      ['1:52|1.52|1,52|152|1h52|112 min', 21_097, '1:52'],
      ['2|2h|2:00', 21_097, '2:00'],
      ['1.75 h|1.75 hours', 21_097, '1:45'],
      ['28:14|0:28:14|00:28:14|28.14|2814|28m 14s|28\'14"|28:14.6', 5000, '0:28:14'],
      ['28|28 min|0:28|28:00', 5000, '0:28'],
      ['9:05|09:05|9m 5s', 1609, '0:09:05'],
      ['1:05|65:00|65', 10_000, '1:05'],
    ]),
  )('reads %j at %i m as %s', (typed, courseMeters, duration) => {
    expect(formatRaceTime((read(typed, 'elapsed', { courseMeters }) - start) / 1000)).toBe(duration)
  })

  it.each(['1:75', '28:75', '1:52:99', '1:5', '1.5', '-1:52', 'fast'])('cannot be %j', (typed) => {
    expect(read(typed, 'elapsed')).toMatch(/doesn't read as an elapsed time/)
  })

  it('reads any runner at any mark, even at twice or half their goal pace', () => {
    const goals = fc.integer({ min: 2 * 3600, max: 10 * 3600 })
    const shares = fc.double({ min: 0.5, max: 2, noNaN: true })
    fc.assert(
      fc.property(
        fc.constantFrom(...TIMING_MARKS),
        goals,
        shares,
        ({ courseMeters }, goalSeconds, share) => {
          const seconds = Math.round((goalSeconds * share * courseMeters) / 42_195)
          const [h, m, s] = parts(seconds)
          const onTracker = h > 0 ? `${h}:${two(m)}:${two(s)}` : `${m}:${two(s)}`
          for (const typed of [
            onTracker,
            formatRaceTime(seconds),
            elapsedInWords(seconds * 1000),
          ]) {
            expect(read(typed, 'elapsed', { courseMeters, goalSeconds }), typed).toBe(
              start + seconds * 1000,
            )
          }
        },
      ),
      { numRuns: 1000 },
    )
  })
})

it('gives a time or a message for any text', () => {
  const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d:. apmhs]{0,9}$/))
  fc.assert(
    fc.property(typed, fc.constantFrom('clock', 'elapsed'), (text, kind) => {
      const result = read(text, kind)
      return Number.isInteger(result) || /^(Enter|That)/.test(result)
    }),
    { numRuns: 2000 },
  )
})
