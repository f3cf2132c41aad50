// A chain of stops as the spectator reads it: whom they see at each, and the way there.
import { minBy, present } from '@/utils/lists'
import { isInTime, type Move } from '../journey'
import type { Runner, Stop } from '../records'
import type { Chance, Day } from './day'
import { firstLeg, legBetween } from './legs'

/** Its passing is its first runner's, and its journey the one that must start soonest. */
export interface PlannedStop extends Move {
  chances: readonly Chance[]
  /** Negative when the spectator cannot wait out every watch window at the stop before. */
  slackMinutes: number
  /** The leave time falls inside this runner's watch window, and moves with their sighting. */
  afterSeeing: Runner | null
  /** Only the first stop can be where they are, or are heading. */
  presence: Chance['presence']
}

export interface Itinerary {
  stops: readonly PlannedStop[]
  /** How often each runner was seen, and will be. */
  tally: readonly { runner: Runner; seen: number; planned: number }[]
}

function plannedStop(
  day: Day,
  chances: readonly Chance[],
  before?: readonly Chance[],
): PlannedStop {
  const { spot, passing, presence } = present(chances[0], 'runner at a stop')
  const legs = chances.flatMap(
    (to) => before?.map((from) => legBetween(day, from, to)) ?? firstLeg(day, to),
  )
  const { journey } = present(
    minBy(legs, (leg) => leg.journey.leaveBy),
    'leg',
  )
  const followed = before?.find(
    (from) =>
      !isInTime(journey, from.passing.watchUntil) &&
      chances.some(({ runner }) => runner === from.runner),
  )
  return {
    spot,
    passing,
    chances,
    journey,
    afterSeeing: followed?.runner ?? null,
    slackMinutes: Math.min(...legs.map(({ slackMinutes }) => slackMinutes)),
    presence: before ? null : presence,
  }
}

export function itineraryOf(day: Day, stops: readonly (readonly Chance[])[]): Itinerary {
  const timesIn = (list: readonly { runner: Runner }[], runner: Runner): number =>
    list.filter((item) => item.runner === runner).length
  return {
    stops: stops.map((chances, index) => plannedStop(day, chances, stops[index - 1])),
    tally: day.runners.map((runner) => ({
      runner,
      seen: timesIn(day.seen, runner),
      planned: timesIn(stops.flat(), runner),
    })),
  }
}

/** The chosen stops that make the dashboards and the alerts follow it. */
export function chosenStopsOf({ stops }: Itinerary): Stop[] {
  return stops.flatMap(({ chances }) =>
    chances.map(({ runner, spot }) => ({ runnerId: runner.id, spotId: spot.id })),
  )
}

export function hasSameStops(a: Itinerary, b: Itinerary): boolean {
  return JSON.stringify(chosenStopsOf(a)) === JSON.stringify(chosenStopsOf(b))
}
