import type { Direction, Station } from '@/domain/atlas'
import { present } from '@/utils/lists'
import { regularLines, usualDestinations } from './departures'
import { callsAfter } from './timetable'
import type { Departure, Stop, Timetable } from './timetable'

const VAGUE_LABEL = /bound$|^Last Stop$|^$/

/** The place in a terminal's name: "Coney Island-Stillwell Av" is Coney Island. */
function placeName(terminal: string): string {
  return terminal.split('-').find((part) => !/^\d/.test(part)) ?? terminal
}

/** The next borough that a line's trains enter, or else where they end. */
function headings({ stops }: Timetable, from: Stop, line: readonly Departure[]): string[] {
  return usualDestinations(line).map((destination) => {
    const train = present(
      line.find(({ trip }) => trip.destination === destination),
      destination,
    )
    const next = callsAfter(train)
      .map(({ stationId }) => stops.get(stationId)?.borough)
      .find((borough) => borough !== from.borough)
    return next === 'Bronx' ? 'The Bronx' : (next ?? placeName(destination))
  })
}

function directionName(timetable: Timetable, stop: Stop, direction: Direction): string {
  const lines = regularLines(timetable, stop.id).filter(([train]) => train.direction === direction)
  if (lines.length === 0) return 'No departures'

  const label = stop.labels[direction]
  if (VAGUE_LABEL.test(label)) {
    const places = new Set(lines.flatMap((line) => headings(timetable, stop, line)))
    return [...places].sort().join(' & ')
  }
  // Manhattan's signs say both, and a visitor going three stops is not looking for a borough.
  if (stop.borough === 'Manhattan' && label === 'The Bronx') return 'Uptown & The Bronx'
  if (stop.labels.N === 'Uptown' && label === 'Brooklyn') return 'Downtown & Brooklyn'
  return label
}

export function deriveStations(timetable: Timetable): Station[] {
  return [...timetable.stops.values()].map((stop) => {
    const { labels: _labels, track: _track, ...facts } = stop
    const routes = regularLines(timetable, stop.id).map(([{ trip }]) => trip.route)
    return {
      ...facts,
      routes: [...new Set(routes)].sort(),
      directions: {
        N: directionName(timetable, stop, 'N'),
        S: directionName(timetable, stop, 'S'),
      },
    }
  })
}
