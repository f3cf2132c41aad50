import fc from 'fast-check'
import { expect, it } from 'vitest'
import { startHoursFor } from '@/data/startHours'
import { aRunner, at } from '../../../test/support/raceDay'
import { formatRaceTime, makeFormat } from '../format'
import { BIB_COLORS, LIMITS, runnerSchema } from '../records'
import { MINUTE } from '../time'
import { entriesOf, roughGoal, runnerFormSchema, steppedGoal } from './runnerForm'

const schema = runnerFormSchema(startHoursFor(2027), makeFormat({ hour12: true, units: 'mi' }))
const startError = (startOverride) =>
  schema.try(entriesOf(aRunner({ startOverride }))).issues?.[0].error

it('needs only a name and a wave of a new runner', () => {
  const { issues } = schema.try(entriesOf())
  expect(issues.map(({ path }) => path)).toEqual([['name'], ['waveId']])
})

it('changes nothing when a runner is opened and saved', () => {
  const anyDetails = fc.record({
    name: fc.constantFrom('Maya', '李娜', '🏃🏽‍♀️'),
    waveId: fc.constantFrom(...'12345'),
    startOverride: fc.option(fc.integer({ min: at('8:00'), max: at('13:00') })),
    goalSeconds: fc.integer(LIMITS.goalSeconds),
    bib: fc.option(fc.stringMatching(/^\d{1,6}$/)),
    bibColor: fc.option(fc.constantFrom(...BIB_COLORS)),
    lookFor: fc.constantFrom('', 'Yellow cap'),
  })
  fc.assert(
    fc.property(anyDetails, (details) => {
      const saved = aRunner(schema.parse(entriesOf(details)))
      expect(runnerSchema.parse(saved)).toEqual(aRunner(details))
    }),
  )
})

it.each([
  ['21:45', '9:45 PM is long after the last wave starts, at 11:30 AM. Did you mean 9:45 AM?'],
  ['15:00', '3:00 PM is long after the last wave starts, at 11:30 AM. Choose an earlier time.'],
  ['7:59', "7:59 AM is before the race's first start, at 8:00 AM. Choose a later time."],
])('says why nobody starts at %s', (clock, message) => expect(startError(at(clock))).toBe(message))

it('takes a custom start from 8:00 to 13:00, and at no other minute', () => {
  const day = Array.from({ length: 23 * 60 }, (_, minute) => at('1:00') + minute * MINUTE)
  const taken = day.filter((start) => !startError(start))
  expect([taken[0], taken.at(-1), taken.length]).toEqual([at('8:00'), at('13:00'), 301])
})

it.each([
  ['4:00', '3:55', '4:05'],
  ['4h07', '4:05', '4:10'],
  ['3:59:59', '3:55', '4:00'],
  ['4.30', '4:25', '4:35'],
  ['5:', '4:55', '5:05'],
  ['3:75', '2:55', '3:05'],
  ['', '3:55', '4:05'],
  ['1:30', '2:00', '2:00'],
  ['12', '10:00', '10:00'],
])('steps from %j down to %s and up to %s', (typed, ...goals) => {
  const stepped = ['down', 'up'].map((direction) => steppedGoal(roughGoal(typed), direction))
  expect(stepped.map(formatRaceTime)).toEqual(goals)
})

it('steps to a goal that can be saved, whatever is typed', () => {
  const figures = fc.string({ unit: fc.constantFrom(...'0123456789:., hm') })
  fc.assert(
    fc.property(fc.oneof(figures, fc.string()), fc.constantFrom('up', 'down'), (typed, way) => {
      const goal = formatRaceTime(steppedGoal(roughGoal(typed), way))
      return schema.try({ ...entriesOf(aRunner()), goal }).success
    }),
    { numRuns: 1000 },
  )
})
