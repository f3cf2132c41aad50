// The day plan in words, for the screen and for shared text alike.
import { shortSide } from '../directions/sideWords'
import { formatCount, formatList, type Format } from '../format'
import type { DayChoices } from '../records'
import type { Refusal } from './bestPlan'
import type { LostStop } from './followedPlan'
import type { Itinerary, PlannedStop } from './itinerary'

export const STEP_FREE_CAVEAT =
  "Each stop's station is step-free. Changes on the way may not be, so check the whole trip."

export function timesWords(count: number): string {
  return ['not at all', 'once', 'twice'][count] ?? `${count} times`
}

/** "See both runners, 5 times in all". Sightings so far are part of the count. */
export function planHeadline({ stops, tally }: Itinerary, pause: ' ' | '\n' = ' '): string {
  const met = tally.filter(({ seen, planned }) => seen + planned > 0)
  if (met.length === 0) return 'No stops fit'
  const verb = stops.length > 0 ? 'See' : 'You saw'
  const times = timesWords(met.reduce((sum, { seen, planned }) => sum + seen + planned, 0))
  if (met.length === 1) return `${verb} ${met[0]?.runner.name} ${times}`
  const everyone = met.length === 2 ? 'both' : `all ${met.length}`
  return `${verb} ${met.length < tally.length ? `${met.length} of ${tally.length}` : everyone} runners,${pause}${times} in all`
}

/** "3 stops", or "3 stops to go" once the day has begun. */
export function stopCountWords({ stops, tally }: Itinerary): string {
  return `${formatCount(stops.length, 'stop')}${tally.some(({ seen }) => seen > 0) ? ' to go' : ''}`
}

export function namesAt({ chances }: PlannedStop): string {
  return formatList(chances.map(({ runner }) => runner.name))
}

/** One line when everyone is watched from the same side, and otherwise one for each side. */
export function sidesAt(stop: PlannedStop): string[] {
  const sides = stop.chances.map(({ runner }) => shortSide(stop.spot, runner.bibColor))
  const distinct = [...new Set(sides)]
  if (distinct.length === 1) return distinct
  return distinct.map((side) => {
    const chances = stop.chances.filter((_, index) => sides[index] === side)
    return `${namesAt({ ...stop, chances })}: ${side}`
  })
}

export function choicesWords({ maxStops, endAtFinish, stepFree, spots }: DayChoices): string {
  const pins = Object.values(spots).filter((choice) => choice === 'pin').length
  const skips = Object.keys(spots).length - pins
  const parts = [
    maxStops !== null && `At most ${formatCount(maxStops, 'stop')}`,
    endAtFinish && 'End at the finish',
    stepFree && 'Step-free spots',
    pins > 0 && `${pins} pinned`,
    skips > 0 && `${skips} skipped`,
  ]
  return parts.filter(Boolean).join(' · ') || 'Fewer stops, step-free, pins'
}

export function refusalTitle({ wish, spot }: Refusal): string {
  return wish === 'finish' ? "The day can't end at the finish" : `${spot.name} doesn't fit`
}

export function refusalReason(refusal: Refusal): string {
  switch (refusal.reason) {
    case 'skipped':
      return 'You chose to skip that spot.'
    case 'has-steps':
      return "Its station isn't fully step-free."
    case 'passed':
      return 'Everyone has already passed it.'
    case 'too-late':
      return "You can't get there in time from where you are."
    case 'stop-limit':
      return 'It would go over your limit on stops.'
    case 'clash':
      return `There isn't time for it as well as ${formatList(refusal.rivals.map(({ name }) => name))}.`
  }
}

/** Names the first stop that is lost, and counts the rest. */
export function lostWords(
  { chance, from }: LostStop,
  others: number,
  format: Format,
): { title: string; message: string } {
  const rest = others > 0 ? ` You'd also lose ${formatCount(others, 'later sighting')}.` : ''
  return {
    title: `${chance.runner.name} at ${chance.spot.name} is out of reach`,
    message: `They pass at ${format.range(chance.passing)}, too soon to get there from ${from}.${rest}`,
  }
}
