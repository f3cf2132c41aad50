import type { Format } from '../format'
import { clockTimeOf, MINUTE, onRaceDay, type Instant } from '../time'
import type { Reading } from './fieldText'

/** Ample time for the last wave's last corral to reach the line. */
const AFTER_LAST_WAVE = 90 * MINUTE

export interface StartHours {
  raceYear: number
  /** The first start of all, which comes before wave 1. */
  firstStart: Instant
  lastWave: Instant
}

/** Refuses a time at which nobody starts, and points out a slip between AM and PM. */
export function readCustomStart(
  start: Instant | null,
  { raceYear, firstStart, lastWave }: StartHours,
  { clock }: Format,
): Reading<Instant | null> {
  const isPossible = (at: Instant): boolean => at >= firstStart && at <= lastWave + AFTER_LAST_WAVE
  if (start === null || isPossible(start)) return { value: start }

  const isEarly = start < firstStart
  const cause = isEarly
    ? `before the race's first start, at ${clock(firstStart)}`
    : `long after the last wave starts, at ${clock(lastWave)}`
  const { hour, minute } = clockTimeOf(start)
  const otherHalf = onRaceDay(raceYear, { hour: (hour + 12) % 24, minute })
  const remedy = isPossible(otherHalf)
    ? `Did you mean ${clock(otherHalf)}?`
    : `Choose ${isEarly ? 'a later' : 'an earlier'} time.`
  return { message: `${clock(start)} is ${cause}. ${remedy}` }
}
