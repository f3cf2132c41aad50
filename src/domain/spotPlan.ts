// What one runner means for one spot: its times, the way there and its state.
import type { Atlas, Spot } from './atlas'
import { ofRunner, passingAt, type Passing } from './forecast'
import { isInTime, journeyFor, tripTo, type Journey, type Move } from './journey'
import type { Progress } from './pace'
import type { Runner, Sighting } from './records'
import type { Situation } from './situation'
import { isRaceDay } from './time'

/** "ahead" stands in for reachable and too late while there is no origin to tell them apart. */
export type SpotState = 'seen' | 'passed' | 'reachable' | 'too late' | 'ahead'

export interface SpotPlan {
  spot: Spot
  state: SpotState
  sighting: Sighting | undefined
  /** Null at or behind the latest sighting. */
  passing: Passing | null
  /** Null without a passing or an origin. */
  journey: Journey | null
  /** Whether the spectator is here, or on the way here. Always null outside race day. */
  presence: 'here' | 'heading' | null
  chosen: boolean
  missed: boolean
  /** The range is over and the watch window is not. */
  mayBeLate: boolean
}

export function isOver({ state }: SpotPlan): boolean {
  return state === 'seen' || state === 'passed'
}

export function isMove(plan: SpotPlan): plan is SpotPlan & Move {
  return plan.passing !== null && plan.journey !== null
}

/** A trip holds its own runner's spot however long it takes, and the others' until it is due. */
function headingSpotId({ heading, now }: Situation, runner: Runner): string | undefined {
  return heading && (heading.runnerId === runner.id || now < heading.dueAt)
    ? heading.spotId
    : undefined
}

export function planSpots(
  atlas: Atlas,
  situation: Situation,
  runner: Runner,
  progress: Progress,
): SpotPlan[] {
  const { now, settings } = situation
  const origin = situation.origin.kind === 'known' ? situation.origin : null
  const raceDay = isRaceDay(runner.raceYear, now)
  const headingTo = headingSpotId(situation, runner)
  const sightings = ofRunner(situation.sightings, runner.id)
  const stops = ofRunner(situation.stops, runner.id)
  const misses = ofRunner(situation.misses, runner.id)

  return atlas.spots.map((spot) => {
    const isThisSpot = ({ spotId }: { spotId: string }): boolean => spotId === spot.id
    const sighting = sightings.find(isThisSpot)
    const passing = passingAt(atlas, progress, spot.courseMeters)
    const missed = misses.some(
      (miss) => isThisSpot(miss) && (passing?.center ?? 0) <= miss.passedBy,
    )
    const trip = origin && tripTo(atlas, origin, spot, runner, settings)
    const journey = origin && trip && passing && journeyFor(origin, trip, passing, settings)

    let presence: SpotPlan['presence'] = null
    // A starting station is where the day begins, not a place on the curb.
    if (raceDay && trip?.kind === 'none' && origin?.place.kind !== 'station') presence = 'here'
    else if (raceDay && headingTo === spot.id) presence = 'heading'

    const isAhead = passing !== null && !sighting && !missed && now <= passing.watchUntil
    let state: SpotState
    if (sighting) state = 'seen'
    else if (!isAhead) state = 'passed'
    else if (!journey) state = 'ahead'
    else state = presence || isInTime(journey, now) ? 'reachable' : 'too late'

    const mayBeLate = isAhead && now > passing.latest
    const chosen = stops.some(isThisSpot)
    return { spot, state, sighting, passing, journey, presence, chosen, missed, mayBeLate }
  })
}
