import type { Direction, Station } from '@/domain/atlas'
import { regularLines } from './departures'
import { headingOf } from './headings'
import type { Timetable } from './timetable'

/** Lines come from the trips, because the agency's list of stations gives the weekday's. */
export function deriveStations(timetable: Timetable): Station[] {
  return [...timetable.stops.values()].map(({ labels: _labels, ...stop }) => {
    const lines = regularLines(timetable, stop.id)
    const nameOf = (side: Direction): string =>
      headingOf(
        timetable,
        lines.filter(([{ direction }]) => direction === side),
      )
    return {
      ...stop,
      routes: [...new Set(lines.map(([{ trip }]) => trip.route))].sort(),
      directions: { N: nameOf('N'), S: nameOf('S') },
    }
  })
}
