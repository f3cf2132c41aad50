import { formatCount, formatMinutes } from '@/domain/format'
import { DAY, daysUntilRace, minutesUntil, type Instant } from '@/domain/time'

/** The ring is full until this close, and then drains. */
const FULL_RING = { minutes: 30, days: 365 }

export interface Countdown {
  figure: string
  unit: string
  fraction: number
  /** "in 18 min" or "now". */
  words: string
}

/** The time left until a clock reading on race day: in days from afar, then hours, then minutes. */
export function countdownTo(at: Instant, now: Instant, raceYear: number): Countdown {
  if (at - now >= DAY) {
    const days = daysUntilRace(raceYear, now)
    return {
      figure: String(days),
      unit: days === 1 ? 'day' : 'days',
      fraction: Math.min(1, days / FULL_RING.days),
      words: `in ${formatCount(days, 'day')}`,
    }
  }
  const minutes = minutesUntil(at, now)
  if (minutes <= 0) return { figure: 'Now!', unit: '', fraction: 1, words: 'now' }
  const hours = Math.floor(minutes / 60)
  return {
    figure: hours > 0 ? `${hours} h` : String(minutes),
    unit: hours > 0 ? `${minutes % 60} min` : 'min',
    fraction: Math.min(1, minutes / FULL_RING.minutes),
    words: `in ${formatMinutes(minutes)}`,
  }
}
