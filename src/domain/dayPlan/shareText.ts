import type { RideLeg } from '../atlas'
import { runnerNote } from '../directions/runnerNote'
import { standingPlace } from '../directions/sideWords'
import { formatDate, formatList, formatMinutes, type Format } from '../format'
import type { Runner } from '../records'
import type { Itinerary, PlannedStop } from './itinerary'
import { sidesAt } from './words'

type TrainsTo = (stop: PlannedStop) => readonly RideLeg[]

/** "24 min" by train, or "Walk 12 min". */
export function tripWords({ journey }: PlannedStop, trains: readonly RideLeg[]): string {
  return `${trains.length > 0 ? '' : 'Walk '}${formatMinutes(Math.ceil(journey.trip.minutes))}`
}

function wayThere(stop: PlannedStop, trains: readonly RideLeg[], format: Format): string {
  if (stop.presence) return stop.presence === 'here' ? "We're here now." : "We're on our way."
  const { origin, leaveBy } = stop.journey
  // "Your location" would mean the reader's.
  const from = origin.place.kind === 'location' ? '' : ` ${origin.name}`
  const lines = trains.map(({ routes }) => `${formatList(routes, 'or')} train, `).join('then ')
  const by = stop.afterSeeing ? `after we see ${stop.afterSeeing.name}, by about` : 'by'
  return `Leave${from} ${by} ${format.clock(leaveBy)}. ${lines}${tripWords(stop, trains)}.`
}

/** For a family chat: short lines and no markup, since each app draws its own. */
export function familyText({ stops }: Itinerary, trainsTo: TrainsTo, format: Format): string {
  const blocks = stops.map((stop, index) =>
    [
      `${index + 1}. ${stop.spot.name} (${format.courseMark(stop.spot.courseMeters)})`,
      ...stop.chances.map(({ runner, passing }) => `${runner.name}: ${format.range(passing)}`),
      `${[standingPlace(stop.spot), ...sidesAt(stop)].join('. ')}.`,
      wayThere(stop, trainsTo(stop), format),
    ].join('\n'),
  )
  const date = stops[0] ? ` for ${formatDate(stops[0].passing.center)}` : ''
  return [`Our marathon plan${date}`, ...blocks, 'All times are estimates, in New York time.'].join(
    '\n\n',
  )
}

/** A shorter note for each runner who has a stop ahead. */
export function runnerTexts(
  { stops, tally }: Itinerary,
  format: Format,
): { runner: Runner; text: string }[] {
  return tally
    .filter(({ planned }) => planned > 0)
    .map(({ runner }) => {
      const theirs = stops.filter(({ chances }) =>
        chances.some((chance) => chance.runner === runner),
      )
      return {
        runner,
        text: runnerNote(
          theirs.map(({ spot }) => spot),
          runner.bibColor,
          format,
        ),
      }
    })
}
