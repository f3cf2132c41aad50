import type { LineService } from '@/data/subwayTables'
import { present } from '@/utils/lists'
import { regularLines, usualDestinations } from './departures'
import { DAYTIME } from './timetable'
import type { Timetable } from './timetable'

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
        everyMinutes: Math.round((DAYTIME.until - DAYTIME.from) / 60 / line.length),
      }))
      .sort((a, b) => a.route.localeCompare(b.route) || a.direction.localeCompare(b.direction)),
  )
}
