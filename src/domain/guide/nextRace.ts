import { daysUntilRace, nextRaceYear, onRaceDay, type Instant } from '../time'

export interface NextRace {
  raceYear: number
  /** Calendar days in New York: 1 the night before, and 0 all through race day. */
  days: number
  /** How much of the wait since the last race is over, from 0 to 1. */
  fraction: number
  clockChange: 'that day' | 'tonight' | 'done'
}

/** At 2:00 the clocks go back, and read 1:00 for the second time. */
const CLOCK_CHANGE = { hour: 1, minute: 0 }

export function nextRaceOf(now: Instant): NextRace {
  const raceYear = nextRaceYear(now)
  const days = daysUntilRace(raceYear, now)
  const daysSinceLast = -daysUntilRace(raceYear - 1, now)
  const upcoming = days > 1 ? 'that day' : 'tonight'
  return {
    raceYear,
    days,
    fraction: daysSinceLast / (daysSinceLast + days),
    clockChange: now < onRaceDay(raceYear, CLOCK_CHANGE) ? upcoming : 'done',
  }
}
