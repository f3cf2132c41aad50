import type { LineService } from '@/data/subwayTables'
import { present } from '@/utils/lists'
import { regularLines, usualDestinations } from './departures'
import type { Departure, Timetable } from './timetable'

function minutesApart(line: readonly Departure[]): number {
  const times = line.map(({ departure }) => departure)
  return Math.round((Math.max(...times) - Math.min(...times)) / (times.length - 1) / 60)
}

/** The lines that leave from anywhere in a station's complex, its own platforms first. */
export function deriveService(timetable: Timetable, stationId: string): LineService[] {
  const station = present(timetable.stops.get(stationId), `station ${stationId}`)
  const complex = [...timetable.stops.values()].filter(
    (stop) => stop.complexId === station.complexId,
  )
  return [...new Set([station, ...complex])].flatMap(({ id }) =>
    regularLines(timetable, id)
      .map((line) => ({
        stationId: id,
        route: line[0].trip.route,
        direction: line[0].direction,
        destinations: usualDestinations(line),
        everyMinutes: minutesApart(line),
      }))
      .sort((a, b) => a.route.localeCompare(b.route) || a.direction.localeCompare(b.direction)),
  )
}
