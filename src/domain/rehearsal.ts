// A pretend race day, played on a copy of the user's data.
import type { Atlas } from './atlas'
import { startOf, WALK_OFF_MINUTES } from './forecast'
import { FRESH_DATA, type Runner, type UserData, type Whereabouts } from './records'
import type { Situation } from './situation'
import {
  ceilMinute,
  floorMinute,
  isRaceDay,
  MINUTE,
  nextRaceYear,
  onRaceDay,
  SECOND,
  type Instant,
} from './time'

/** Time to reach the first spot from most of the city. */
const BEFORE_THE_START = 60 * MINUTE
/** Runners fade, so the day runs this many times their goal. */
const SLOW_DAY = 1.25

export interface RehearsalSpan {
  from: Instant
  until: Instant
}

function inNextRace(runners: readonly Runner[], now: Instant): Runner[] {
  return runners.filter(({ raceYear }) => raceYear === nextRaceYear(now))
}

/** On race day a pretend time could be taken for the real one. */
export function whyNoRehearsal(
  runners: readonly Runner[],
  now: Instant,
): 'race-day' | 'no-runners' | null {
  if (isRaceDay(nextRaceYear(now), now)) return 'race-day'
  return inNextRace(runners, now).length === 0 ? 'no-runners' : null
}

function spanOf(atlas: Atlas, runners: readonly Runner[], raceYear: number): RehearsalSpan {
  const firstStart = Math.min(...runners.map((runner) => startOf(atlas, runner)))
  const lastFinish = Math.max(
    ...runners.map((runner) => startOf(atlas, runner) + runner.goalSeconds * SECOND * SLOW_DAY),
  )
  return {
    from: floorMinute(firstStart - BEFORE_THE_START),
    until: Math.min(
      ceilMinute(lastFinish + WALK_OFF_MINUTES.most * MINUTE),
      onRaceDay(raceYear, { hour: 23, minute: 59 }),
    ),
  }
}

/** The morning starts wherever today's plan does. */
function morningClue({ origin }: Situation, at: Instant): Partial<Whereabouts> {
  if (origin.kind === 'none') return {}
  const { place, point } = origin
  return place.kind === 'station'
    ? { pick: { stationId: place.stationId, at, thatDayOnly: false } }
    : { fix: { lat: point.lat, lng: point.lng, at } }
}

export function raceMorning(
  atlas: Atlas,
  data: UserData,
  situation: Situation,
): { data: UserData; span: RehearsalSpan } {
  const runners = inNextRace(data.runners, situation.now)
  const span = spanOf(atlas, runners, nextRaceYear(situation.now))
  const whereabouts = { ...FRESH_DATA.whereabouts, ...morningClue(situation, span.from) }
  const { stops, settings } = data
  return { span, data: { ...FRESH_DATA, runners, stops, settings, whereabouts } }
}

/** Takes back what has not happened yet, once the clock is moved back. Choices stay. */
export function rewoundTo(data: UserData, now: Instant): UserData {
  const { fix, checkIn, heading, pick } = data.whereabouts
  return {
    ...data,
    sightings: data.sightings.filter(({ seenAt }) => seenAt <= now),
    misses: [],
    notifications: data.notifications.filter(({ fireAt }) => fireAt <= now),
    whereabouts: {
      fix: fix && { ...fix, at: Math.min(fix.at, now) },
      pick: pick && { ...pick, at: Math.min(pick.at, now) },
      checkIn: checkIn && checkIn.at <= now ? checkIn : null,
      heading: heading && heading.leftAt <= now ? heading : null,
    },
  }
}
