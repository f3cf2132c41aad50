import type { Spot } from '../atlas'
import type { DayChoices } from '../records'
import { openPins, ruledOut, stopsLeft } from './choices'
import { hasCheeredAt, isFinish, type Day } from './day'
import { itineraryOf, type Itinerary } from './itinerary'
import { searchStops } from './search'

type Obstacle =
  | { reason: 'skipped' | 'has-steps' | 'passed' | 'too-late' | 'stop-limit' }
  | { reason: 'clash'; rivals: readonly Spot[] }

/** A pin, or ending at the finish, that the plan cannot honor. */
export type Refusal = Obstacle & { wish: 'pin' | 'finish'; spot: Spot }

export interface BestPlan extends Itinerary {
  refusals: readonly Refusal[]
  /** Whether any runner is within reach, were it not for the choices. */
  hasChances: boolean
}

function obstacleTo(day: Day, choices: DayChoices, spot: Spot, granted: readonly Spot[]): Obstacle {
  const reason = ruledOut(day, choices, spot)
  if (reason) return { reason }
  const chances = day.chances.filter((chance) => chance.spot === spot)
  if (chances.length === 0) return { reason: 'passed' }
  if (chances.every(({ state }) => state === 'too late')) return { reason: 'too-late' }
  if (granted.length >= stopsLeft(day, choices)) return { reason: 'stop-limit' }
  return { reason: 'clash', rivals: granted.filter((rival) => rival !== spot) }
}

function refusalsOf(day: Day, choices: DayChoices, { stops }: Itinerary): Refusal[] {
  const pins = openPins(day, choices)
  const granted: Spot[] = []
  const refused: Pick<Refusal, 'wish' | 'spot'>[] = []
  for (const spot of day.atlas.spots) {
    if (choices.endAtFinish && isFinish(day, spot)) {
      const endsHere = stops.length > 0 ? stops.at(-1)?.spot === spot : hasCheeredAt(day, spot)
      if (endsHere) granted.push(spot)
      else refused.push({ wish: 'finish', spot })
    } else if (pins.includes(spot)) {
      if (stops.some((stop) => stop.spot === spot)) granted.push(spot)
      else refused.push({ wish: 'pin', spot })
    }
  }
  return refused.map((wish) => ({ ...wish, ...obstacleTo(day, choices, wish.spot, granted) }))
}

/** The best plan from here and now. Run it with `runToEnd` or `runInSlices`. */
export function* planDay(day: Day, choices: DayChoices): Generator<void, BestPlan> {
  const itinerary = itineraryOf(day, yield* searchStops(day, choices))
  return {
    ...itinerary,
    refusals: refusalsOf(day, choices, itinerary),
    hasChances: day.chances.some(({ state }) => state === 'reachable'),
  }
}
