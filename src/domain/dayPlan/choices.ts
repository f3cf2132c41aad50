import type { Spot } from '../atlas'
import { LIMITS, type DayChoices, type Runner } from '../records'
import { hasCheeredAt, type Day } from './day'

export type SpotChoice = DayChoices['spots'][string] | null

export function mustPickRunners(entrants: readonly Runner[]): boolean {
  return entrants.length > LIMITS.plannedRunners
}

/** Everyone in the race or, when they are too many, those whom the spectator picked. */
export function plannedRunners(
  entrants: readonly Runner[],
  { runnerIds }: DayChoices,
): readonly Runner[] {
  return mustPickRunners(entrants)
    ? entrants.filter(({ id }) => runnerIds.includes(id)).slice(0, LIMITS.plannedRunners)
    : entrants
}

export function withSpotChoice(
  spots: DayChoices['spots'],
  spotId: string,
  choice: SpotChoice,
): DayChoices['spots'] {
  const others = Object.fromEntries(Object.entries(spots).filter(([id]) => id !== spotId))
  return choice ? { ...others, [spotId]: choice } : others
}

/** The choice that keeps a spot out of the plan, if one does. */
export function ruledOut(
  { atlas }: Day,
  choices: DayChoices,
  spot: Spot,
): 'skipped' | 'has-steps' | null {
  if (choices.spots[spot.id] === 'skip') return 'skipped'
  return choices.stepFree && atlas.station(spot.stationId)?.stepFree !== 'yes' ? 'has-steps' : null
}

/** A pin is honored once the spectator has seen someone there. */
export function openPins(day: Day, choices: DayChoices): Spot[] {
  return day.atlas.spots.filter(
    (spot) => choices.spots[spot.id] === 'pin' && !hasCheeredAt(day, spot),
  )
}

/** The limit is for the whole day, so the stops already made count against it. */
export function stopsLeft({ seen }: Day, { maxStops }: DayChoices): number {
  return Math.max(0, (maxStops ?? Infinity) - new Set(seen.map(({ spot }) => spot)).size)
}
