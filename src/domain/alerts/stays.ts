// Where the one spectator will be through the day, as far as their own choices tell.
import { minBy } from '@/utils/lists'
import type { Atlas } from '../atlas'
import { startingFrom } from '../hero'
import { isInTime, type Move } from '../journey'
import { spotOrigin, type Origin } from '../origin'
import type { RunnerPlan } from '../plan'
import type { Runner } from '../records'
import type { Situation } from '../situation'
import { isMove } from '../spotPlan'
import type { Instant } from '../time'

/** Going to see one runner at one spot. */
export interface Watch extends Move {
  runner: Runner
}

/** A place where the spectator is or will be, and whom they wait for there. */
export interface Stay {
  origin: Origin
  watches: Watch[]
  /** Where they come from. The first stay has none. */
  previous?: Stay
}

export interface Stays {
  first: Stay
  later: Stay[]
  /** The soonest that another trip can begin. */
  freeAt: Instant
}

/** The spots that a runner has yet to pass. One that is too late from here may not be from there. */
export function watchesAhead({ runner, spots }: RunnerPlan): (Watch & { chosen: boolean })[] {
  return spots
    .filter(isMove)
    .filter(({ state }) => state === 'reachable' || state === 'too late')
    .map(({ spot, passing, journey, chosen }) => ({ runner, spot, passing, journey, chosen }))
}

/** The wait for the same runner that a trip from this stay would end. */
export function ownWait({ watches }: Stay, { runner, spot }: Watch): Watch | undefined {
  return watches.find((watch) => watch.runner === runner && watch.spot !== spot)
}

export function firstToLeave(watches: readonly Watch[]): Watch | undefined {
  return minBy(watches, ({ journey }) => journey.leaveBy)
}

/** The spot that they are at or bound for, or else the origin. */
function firstStay(
  atlas: Atlas,
  origin: Origin,
  now: Instant,
  plans: readonly RunnerPlan[],
): Omit<Stays, 'later'> {
  const holds = plans.flatMap(({ runner, hero }) =>
    hero.kind === 'on-the-way' || hero.kind === 'at-spot'
      ? [{ ...hero.target, runner, dueAt: hero.kind === 'on-the-way' ? hero.dueAt : null }]
      : [],
  )
  // A trip that is overdue still holds, unless they have turned up at a spot.
  const trip = holds.find(({ dueAt }) => dueAt !== null && (now < dueAt || !origin.spot))
  const spot = (trip ?? holds.find(({ dueAt }) => dueAt === null))?.spot ?? origin.spot
  return {
    first: {
      origin: spot ? spotOrigin(atlas, spot) : origin,
      watches: holds.filter((hold) => hold.spot === spot),
    },
    freeAt: Math.max(now, trip?.dueAt ?? now),
  }
}

/** Follows everyone's chosen stops in order of time, each from the last one that can be kept. */
export function staysOf(
  atlas: Atlas,
  { now, settings }: Situation,
  origin: Origin,
  plans: readonly RunnerPlan[],
): Stays {
  const { first, freeAt } = firstStay(atlas, origin, now, plans)
  const later: Stay[] = []
  const stops = plans
    .flatMap(watchesAhead)
    .filter(({ chosen }) => chosen)
    .sort((a, b) => a.passing.center - b.passing.center)

  for (const stop of stops) {
    const last = later[later.length - 1] ?? first
    const from = last.previous && last.origin.spot === stop.spot ? last.previous : last
    const watch = startingFrom(atlas, from.origin, stop, stop.runner, settings)
    const soonest = Math.max(freeAt, ownWait(from, watch)?.passing.watchFrom ?? 0)

    if (watch.journey.trip.kind === 'none') from.watches.push(watch)
    else if (!isInTime(watch.journey, soonest)) continue
    else if (from !== last) last.watches.push(watch)
    else later.push({ origin: spotOrigin(atlas, stop.spot), watches: [watch], previous: last })
  }
  return { first, later, freeAt }
}
