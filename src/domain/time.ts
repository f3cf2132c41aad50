// New York time by arithmetic, because Intl is unreliable on Hermes. The tests hold it to Intl.
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'

/** Milliseconds since 1970, the same in every time zone. */
export type Instant = number

/** A time of day on a New York clock. */
export interface ClockTime {
  hour: number
  minute: number
  second?: number
}

export const SECOND = 1000
export const MINUTE = millisecondsInMinute
export const HOUR = millisecondsInHour
export const DAY = millisecondsInDay

const MARCH = 2
const NOVEMBER = 10
const STANDARD_OFFSET = -5 * HOUR
const DAYLIGHT_OFFSET = -4 * HOUR

export const floorMinute = (at: Instant): Instant => Math.floor(at / MINUTE) * MINUTE
export const roundMinute = (at: Instant): Instant => Math.round(at / MINUTE) * MINUTE
export const ceilMinute = (at: Instant): Instant => Math.ceil(at / MINUTE) * MINUTE

/** Whole minutes between two clock readings, so a countdown agrees with the times beside it. */
export function minutesUntil(at: Instant, now: Instant): number {
  return (floorMinute(at) - floorMinute(now)) / MINUTE
}

/** Midnight UTC of a month's first Sunday. */
function firstSunday(year: number, month: number): number {
  const first = Date.UTC(year, month, 1)
  return first + ((7 - new Date(first).getUTCDay()) % 7) * DAY
}

/** How far New York's clocks are ahead of UTC, in milliseconds (always negative). */
export function newYorkOffset(at: Instant): number {
  const year = new Date(at).getUTCFullYear()
  const forward = firstSunday(year, MARCH) + 7 * DAY + 2 * HOUR - STANDARD_OFFSET
  const back = firstSunday(year, NOVEMBER) + 2 * HOUR - DAYLIGHT_OFFSET
  return at >= forward && at < back ? DAYLIGHT_OFFSET : STANDARD_OFFSET
}

/** A date whose UTC fields read as a New York clock and calendar do. */
export function newYorkWallClock(at: Instant): Date {
  return new Date(at + newYorkOffset(at))
}

const newYorkDay = (at: Instant): number => Math.floor((at + newYorkOffset(at)) / DAY)

export function isSameDay(a: Instant, b: Instant): boolean {
  return newYorkDay(a) === newYorkDay(b)
}

/** Calendar days to that year's race: 0 all through race day, negative afterwards. */
export function daysUntilRace(raceYear: number, now: Instant): number {
  return firstSunday(raceYear, NOVEMBER) / DAY - newYorkDay(now)
}

export function isRaceDay(raceYear: number, now: Instant): boolean {
  return daysUntilRace(raceYear, now) === 0
}

/** The year of the next race. Race day counts to its end. */
export function nextRaceYear(now: Instant): number {
  const year = newYorkWallClock(now).getUTCFullYear()
  return daysUntilRace(year, now) >= 0 ? year : year + 1
}

/** A clock time on race day. The hour from 1:00 comes twice that night; this takes the second. */
export function onRaceDay(raceYear: number, { hour, minute, second = 0 }: ClockTime): Instant {
  const offset = hour < 1 ? DAYLIGHT_OFFSET : STANDARD_OFFSET
  return firstSunday(raceYear, NOVEMBER) + hour * HOUR + minute * MINUTE + second * SECOND - offset
}

export function clockTimeOf(at: Instant): ClockTime {
  const wall = newYorkWallClock(at)
  return { hour: wall.getUTCHours(), minute: wall.getUTCMinutes() }
}
