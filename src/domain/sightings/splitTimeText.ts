// Reads the time of an official split, however it was typed.
import { secondsInMinute } from 'date-fns/constants'
import { minBy } from '@/utils/lists'
import { plainFigure } from '@/utils/typedText'
import { durationReadings } from '../form/durationText'
import { goalPace } from '../pace'
import { onRaceDay, SECOND, type Instant } from '../time'

export type TimeKind = 'elapsed' | 'clock'

export type TimeReading = { kind: 'time'; at: Instant } | { kind: 'problem'; message: string }

/** What tells hours from minutes, and morning from afternoon. */
export interface SplitContext {
  raceYear: number
  goalSeconds: number
  start: Instant
  courseMeters: number
  now: Instant
}

const PERIOD = '([ap])\\.? ?(?:m\\.?)?'
const ZONE = '(?: ?e[sd]?t)?'
const CLOCK = new RegExp(
  `^(\\d{1,2}?)(?: ?[:;.,h]? ?(\\d\\d)(?: ?[:;.,]? ?(\\d\\d))?)?(?: ?${PERIOD})?${ZONE}$`,
)
const ENDS_IN_PERIOD = new RegExp(`\\d ?${PERIOD}${ZONE}$`)
const MINUTES_FIRST =
  /^(?:(\d\d?)|(\d{1,3}) ?(?:[:;'’′]|m|mins?|minutes?)? ?([0-5]\d) ?(?:["”]|s|secs?|seconds?)?)$/

const PROBLEMS: Record<TimeKind, { empty: string; unread: string }> = {
  elapsed: {
    empty: 'Enter the time since their start, such as 1:52:30.',
    unread: "That doesn't read as an elapsed time. Try 1:52:30, or 28:14 for under an hour.",
  },
  clock: {
    empty: 'Enter the time of day, such as 1:05 PM.',
    unread: "That doesn't read as a time of day. Try 1:05 PM or 13:05.",
  },
}

/** Trackers may show tenths of a second, which make no difference here. */
const tidied = (typed: string): string =>
  plainFigure(typed).replace(/(:\d\d:\d\d)[.,]\d{1,3}|(:\d\d)[.,]\d$/, '$1$2')

/** AM or PM settles which kind of time it is. */
export function isPlainlyClockTime(typed: string): boolean {
  return ENDS_IN_PERIOD.test(tidied(typed))
}

function readClock(
  text: string,
  { raceYear, start, now }: SplitContext,
  due: Instant,
): Instant | undefined {
  const match = CLOCK.exec(text)
  if (!match) return undefined
  const [hour = 0, minute = 0, second = 0] = match.slice(1, 4).map((part) => Number(part ?? 0))
  const period = match[4]
  if (hour > 23 || minute > 59 || second > 59) return undefined

  const readings = (hour >= 1 && hour <= 12 ? [hour % 12, (hour % 12) + 12] : [hour])
    .filter((each) => !period || each >= 12 === (period === 'p'))
    .map((each) => onRaceDay(raceYear, { hour: each, minute, second }))
  const possible = readings.filter((at) => at > start && at <= now)
  return minBy(possible.length > 0 ? possible : readings, (at) => Math.abs(at - due))
}

/** "1:52" at the half is hours and minutes, and "9:05" at mile 1 is minutes and seconds. */
function readElapsed(text: string, { start }: SplitContext, due: Instant): Instant | undefined {
  const withColons = text
    .replace(/[.,](?=\d\d(?:[.,:]|$))/g, ':')
    .replace(/[a-z] ?(?=\d ?s)/, '$&0')
  const hoursFirst = durationReadings(withColons)
  if (hoursFirst.length > 1) return undefined

  const [, alone, minutes = alone, seconds = 0] = MINUTES_FIRST.exec(withColons) ?? []
  const minutesFirst = minutes ? [Number(minutes) * secondsInMinute + Number(seconds)] : []
  const readings = [...hoursFirst, ...minutesFirst].map((each) => start + each * SECOND)
  return minBy(readings, (at) => Math.abs(Math.log((at - start) / (due - start)))) ?? readings[0]
}

export function readSplitTime(typed: string, kind: TimeKind, context: SplitContext): TimeReading {
  const text = tidied(typed)
  const due = context.start + context.courseMeters * goalPace(context.goalSeconds)
  const at = (kind === 'clock' ? readClock : readElapsed)(text, context, due)
  return at === undefined
    ? { kind: 'problem', message: PROBLEMS[kind][text ? 'unread' : 'empty'] }
    : { kind: 'time', at }
}
