// Names directions for a visitor. The agency's labels serve in Manhattan. Elsewhere many are vague
// ("Outbound") or hold for only some of a platform's lines, so the names come from the trains.
import { present } from '@/utils/lists'
import type { Group } from './collections'
import { usualDestinations } from './departures'
import { callsAfter } from './timetable'
import type { Departure, Stop, Timetable } from './timetable'

const VAGUE_LABEL = /bound$|^Last Stop$|^$/

/** The place in a terminal's name: "Coney Island-Stillwell Av" is Coney Island. */
function placeName(terminal: string): string {
  return terminal.split('-').find((part) => !/^\d/.test(part)) ?? terminal
}

/** Manhattan if the train is on its way there, else its last borough, else its last stop. */
function boundFor({ stops }: Timetable, from: Stop, train: Departure): string {
  const ahead = callsAfter(train).map(({ stationId }) => stops.get(stationId)?.borough)
  if (from.borough !== 'Manhattan' && ahead.includes('Manhattan')) return 'Manhattan'
  const last = present(ahead.at(-1), 'a last stop')
  if (last === from.borough) return placeName(train.trip.destination)
  return last === 'Bronx' ? 'The Bronx' : last
}

/** "Forest Hills & Jamaica", where Jamaica stands for Jamaica Center too. */
function listPlaces(places: readonly string[]): string {
  return [...new Set(places)]
    .filter((place) => !places.some((other) => place.startsWith(`${other} `)))
    .sort()
    .join(', ')
    .replace(/, (?!.*,)/, ' & ')
}

/** The name of the direction in which these lines leave one station. */
export function headingOf(timetable: Timetable, lines: readonly Group<Departure>[]): string {
  const first = lines[0]?.[0]
  if (!first) return 'No departures'
  const stop = present(timetable.stops.get(first.stationId), `station ${first.stationId}`)
  const label = stop.labels[first.direction]

  if (stop.borough === 'Manhattan' && !VAGUE_LABEL.test(label)) {
    // The signs say both, and someone going three stops is not looking for another borough.
    if (label === 'The Bronx') return 'Uptown & The Bronx'
    return label === 'Brooklyn' && stop.labels.N === 'Uptown' ? 'Downtown & Brooklyn' : label
  }

  const usual = lines.flatMap(usualDestinations)
  const trains = lines.flat().filter(({ trip }) => usual.includes(trip.destination))
  const oneOfEach = new Map(trains.map((train) => [train.trip.destination, train]))
  return listPlaces([...oneOfEach.values()].map((train) => boundFor(timetable, stop, train)))
}
