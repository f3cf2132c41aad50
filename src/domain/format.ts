// Every figure that the app shows is written here, so that screens, alerts and shared text agree.
import { METERS_PER_MILE, type PassRange } from './pace'
import type { Units } from './records'
import { ceilMinute, clockTimeOf, newYorkWallClock, roundMinute, type Instant } from './time'

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ')
const MONTHS =
  'January February March April May June July August September October November December'.split(' ')
const FEET_PER_METER = 3.28084

const twoDigits = (value: number): string => String(value).padStart(2, '0')

/** "4:05" for 245 of anything that comes in sixties. */
const sixties = (count: number): string => `${Math.floor(count / 60)}:${twoDigits(count % 60)}`

/** "4:05", or "3:59:59" when there are seconds. */
export function formatRaceTime(seconds: number): string {
  const whole = Math.round(seconds)
  const hoursAndMinutes = sixties(Math.floor(whole / 60))
  return whole % 60 === 0 ? hoursAndMinutes : `${hoursAndMinutes}:${twoDigits(whole % 60)}`
}

/** "18 min", "2 h" or "14 h 6 min". */
export function formatMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60)
  if (hours === 0) return `${minutes} min`
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`
}

/** "Sunday, November 7". */
export function formatDate(at: Instant): string {
  const wall = newYorkWallClock(at)
  return `${WEEKDAYS[wall.getUTCDay()]}, ${MONTHS[wall.getUTCMonth()]} ${wall.getUTCDate()}`
}

/** "1 stop", "3 stops". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}

/** "D, N or R". */
export function formatList(items: readonly string[], joiner: 'and' | 'or' = 'and'): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(` ${joiner} `)
}

/** Keeps the words on one line. */
export function unbroken(words: string): string {
  return words.replaceAll(' ', '\u00a0')
}

export interface ClockParts {
  time: string
  /** Empty on a 24-hour clock. */
  period: 'AM' | 'PM' | ''
}

type Range = Pick<PassRange, 'earliest' | 'latest'>

/** The figures that depend on the phone's clock style and the chosen units. */
export interface Format {
  /** "11:01 AM", New York time. Seconds are dropped, as on a clock. */
  clock: (at: Instant) => string
  clockParts: (at: Instant) => ClockParts
  /** "11:25–11:34 AM" or "11:55–12:05 PM", each end to the nearest minute. */
  range: (range: Range) => string
  rangeParts: (range: Range) => ClockParts
  /** The time after "Keep watching until". It rounds up, so that nobody gives up early. */
  watchEnd: (window: { watchUntil: Instant }) => string
  /** "9:09/mi", from seconds per kilometer. */
  pace: (pace: number) => string
  /** "Mile 11.4" or "Km 18.4". */
  courseMark: (meters: number) => string
  /** "70 ft", "0.4 mi", "580 m" or "1.2 km". */
  length: (meters: number) => string
}

function formatLength(meters: number, units: Units): string {
  const tens = (value: number): number => Math.round(value / 10) * 10
  if (units === 'km') {
    return tens(meters) < 1000 ? `${tens(meters)} m` : `${(meters / 1000).toFixed(1)} km`
  }
  const feet = tens(meters * FEET_PER_METER)
  return feet < 1000 ? `${feet} ft` : `${(meters / METERS_PER_MILE).toFixed(1)} mi`
}

export function makeFormat({ hour12, units }: { hour12: boolean; units: Units }): Format {
  const unitMeters = units === 'km' ? 1000 : METERS_PER_MILE
  const joined = ({ time, period }: ClockParts): string => (period ? `${time} ${period}` : time)

  const clockParts = (at: Instant): ClockParts => {
    const { hour, minute } = clockTimeOf(at)
    return hour12
      ? { time: `${hour % 12 || 12}:${twoDigits(minute)}`, period: hour < 12 ? 'AM' : 'PM' }
      : { time: `${twoDigits(hour)}:${twoDigits(minute)}`, period: '' }
  }
  const rangeParts = ({ earliest, latest }: Range): ClockParts => {
    const end = clockParts(roundMinute(latest))
    return { ...end, time: `${clockParts(roundMinute(earliest)).time}–${end.time}` }
  }

  return {
    clockParts,
    rangeParts,
    clock: (at) => joined(clockParts(at)),
    range: (range) => joined(rangeParts(range)),
    watchEnd: ({ watchUntil }) => joined(clockParts(ceilMinute(watchUntil))),
    pace: (pace) => `${sixties(Math.round((pace * unitMeters) / 1000))}/${units}`,
    courseMark: (meters) => `${units === 'km' ? 'Km' : 'Mile'} ${(meters / unitMeters).toFixed(1)}`,
    length: (meters) => formatLength(meters, units),
  }
}
