// The leg rule: whether there is time to get from one chance to another. See docs/day-plan.md.
import type { Spot } from '../atlas'
import { passingAt, type Passing } from '../forecast'
import { isInTime, journeyFor, tripTo, type Journey } from '../journey'
import { spotOrigin } from '../origin'
import { progressOf } from '../pace'
import { minutesUntil, type Instant } from '../time'
import type { Chance, Day } from './day'

export interface Leg {
  journey: Journey
  works: boolean
  /** From when the spectator is free to go until they must. */
  slackMinutes: number
}

type Way = Pick<Journey, 'origin' | 'trip'>

/** When a runner who is on time goes by. One who is overdue can come no sooner than now. */
export function expectedAt({ situation }: Day, { passing }: Chance): Instant {
  return Math.max(passing.center, situation.now)
}

/** What the dashboard will forecast for `to` once its runner is seen on time at `from`. */
function passingAfterSighting(day: Day, from: Chance, to: Chance): Passing {
  const { start, goalSeconds, checkpoints } = from.progress
  const sighting = { courseMeters: from.spot.courseMeters, seenAt: expectedAt(day, from) }
  const progress = progressOf(start, goalSeconds, [...checkpoints, sighting])
  return passingAt(day.atlas, progress, to.spot.courseMeters) ?? to.passing
}

/** From where the spectator is now, exactly as the runner's dashboard has it. */
export function firstLeg({ situation }: Day, { journey, state }: Chance): Leg {
  const slackMinutes = minutesUntil(journey.leaveBy, situation.now)
  return { journey, works: state === 'reachable', slackMinutes }
}

function wayBetween({ atlas, situation }: Day, from: Spot, { spot, runner }: Chance): Way {
  const origin = spotOrigin(atlas, from)
  return { origin, trip: tripTo(atlas, origin, spot, runner, situation.settings) }
}

/**
 * A runner who is early at one spot is early at the next, so a leg that follows one runner starts
 * when they pass. One runner says nothing about another, so any other waits out the watch window.
 */
export function legBetween(
  day: Day,
  from: Chance,
  to: Chance,
  { origin, trip }: Way = wayBetween(day, from.spot, to),
): Leg {
  const { settings } = day.situation
  const isSameRunner = from.runner === to.runner
  const freeAt = isSameRunner ? expectedAt(day, from) : from.passing.watchUntil
  const passing = isSameRunner ? passingAfterSighting(day, from, to) : to.passing
  const journey = journeyFor(origin, trip, passing, settings)
  return {
    journey,
    works: isInTime(journey, freeAt),
    slackMinutes: minutesUntil(journey.leaveBy, freeAt),
  }
}

/**
 * The legs to one chance that a plan may use. A sighting can open a runner's later windows sooner,
 * so a leg from someone else must also survive their being seen on time at any spot before.
 */
export function soundLegsTo(day: Day, to: Chance): (from: Chance) => Leg {
  const outlooks = day.chances
    .filter(
      ({ runner, spot, state }) =>
        runner === to.runner && spot.order < to.spot.order && state === 'reachable',
    )
    .map((earlier) => ({
      seenAt: expectedAt(day, earlier),
      passing: passingAfterSighting(day, earlier, to),
    }))
  // By the spot's order. The way from a spot is the same whoever was seen there.
  const ways: Way[] = []

  return (from) => {
    const way = (ways[from.spot.order] ??= wayBetween(day, from.spot, to))
    const leg = legBetween(day, from, to, way)
    if (!leg.works || from.runner === to.runner) return leg
    const { origin, trip } = way
    const freeAt = expectedAt(day, from)
    const survives = outlooks.every(
      ({ seenAt, passing }) =>
        seenAt > freeAt ||
        isInTime(journeyFor(origin, trip, passing, day.situation.settings), freeAt),
    )
    return survives ? leg : { ...leg, works: false }
  }
}
