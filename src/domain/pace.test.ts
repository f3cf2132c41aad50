import { expect, it } from 'vitest'
import { aSighting, at, format } from '../../test/support/raceDay'
import { estimatedMeters, minutesBehindGoal, passedAt, passRange, progressOf } from './pace'
import { roundMinute } from './time'

const fourHourRunner = (...sightings) => progressOf(at('10:00'), 4 * 3600, sightings)
const centerAt = (meters, progress) => format.clock(roundMinute(passRange(progress, meters).center))

it('projects from the goal with no sighting', () => {
  expect(centerAt(21_097, fourHourRunner())).toBe('12:00')
  expect(format.range(passRange(fourHourRunner(), 21_097))).toBe('11:55–12:05')
})

it('projects from the start and one sighting', () => {
  // An hour for 10 km is 6:00/km, which reaches halfway at 12:07. The specification's example says
  // 13:11, which by its own pace rule belongs to a sighting at 11:30:30.
  expect(centerAt(21_097, fourHourRunner(aSighting('10000', '11:00')))).toBe('12:07')
  expect(centerAt(21_097, fourHourRunner(aSighting('10000', '11:30:30')))).toBe('13:11')
})

it('projects from the latest stretch with two sightings', () => {
  const progress = fourHourRunner(aSighting('20000', '12:10'), aSighting('10000', '11:00'))
  expect(centerAt(30_000, progress)).toBe('13:20')
  expect(passedAt(progress, 15_000)).toBe(at('11:35'))
  expect(minutesBehindGoal(progress)).toBe(16)
})

it('keeps a range at least two minutes either side', () => {
  const progress = fourHourRunner(aSighting('10000', '11:00'))
  expect(format.range(passRange(progress, 11_000))).toBe('11:04–11:08')
})

it('places the runner between the start and the finish', () => {
  const meters = (clock) => Math.floor(estimatedMeters(fourHourRunner(), at(clock)))
  expect(['9:00', '12:00', '15:00'].map(meters)).toEqual([0, 21_097, 42_195])
})
