// Checks the chosen stops against the day as it unfolds. It searches nothing, so it is cheap.
import type { Atlas } from '../atlas'
import { isInTime } from '../journey'
import type { Runner } from '../records'
import type { Situation } from '../situation'
import { nextRaceYear } from '../time'
import { dayOf, type Chance, type Day } from './day'
import { itineraryOf, type Itinerary } from './itinerary'
import { expectedAt, firstLeg, legBetween } from './legs'

export interface LostStop {
  chance: Chance
  /** The place from which there is no longer time. Reads after "from". */
  from: string
}

/** The chosen stops that are still ahead: those that hold, and those that do not. */
export interface FollowedPlan extends Itinerary {
  lost: readonly LostStop[]
}

/**
 * Gentler than the rule that plans are made by, which allows for a late runner: a stop is lost
 * only if it is out of reach even when everyone before it is on time.
 */
function canFollow(day: Day, stop: readonly Chance[], to: Chance): boolean {
  return stop.every((from) => isInTime(legBetween(day, from, to).journey, expectedAt(day, from)))
}

/** Setting off for one stop leaves the ones before it behind, on purpose. */
function chosenAhead({ chances, situation }: Day): Chance[] {
  const chosen = chances.filter((chance) => chance.chosen)
  const bound = chosen.findIndex(({ presence }) => presence === 'heading')
  // Someone who has moved on by the time a runner is due may well have seen them without saying so.
  const isBehind = ({ state, passing }: Chance): boolean =>
    state === 'too late' && passing.watchFrom <= situation.now
  return chosen.slice(Math.max(0, bound)).filter((chance) => !isBehind(chance))
}

/** Gives null when no chosen stop is ahead. */
export function followedPlan(
  atlas: Atlas,
  situation: Situation,
  runners: readonly Runner[],
): FollowedPlan | null {
  if (situation.stops.length === 0) return null
  const ids = new Set([...situation.stops, ...situation.sightings].map(({ runnerId }) => runnerId))
  const raceYear = nextRaceYear(situation.now)
  const followed = runners.filter((runner) => runner.raceYear === raceYear && ids.has(runner.id))
  const day = dayOf(atlas, situation, followed)
  const stops: Chance[][] = []
  const lost: LostStop[] = []
  for (const chance of chosenAhead(day)) {
    const joined = stops.at(-1)?.[0]?.spot === chance.spot ? stops.at(-1) : undefined
    const before = stops.at(joined ? -2 : -1)
    const holds = before ? canFollow(day, before, chance) : firstLeg(day, chance).works
    if (!holds) lost.push({ chance, from: before?.[0]?.spot.name ?? chance.journey.origin.name })
    else if (joined) joined.push(chance)
    else stops.push([chance])
  }
  return stops.length + lost.length > 0 ? { ...itineraryOf(day, stops), lost } : null
}
