import type { RideLeg } from '@/domain/atlas'
import { groupBy, quantile } from './collections'
import { regularLines, usualDestinations } from './departures'
import { headingOf } from './headings'
import { callsAfter, runsAllDay } from './timetable'
import type { Departure, Timetable } from './timetable'

export interface TimedLeg extends RideLeg {
  /** The median daytime train's time. */
  seconds: number
}

interface Run extends Departure {
  toStationId: string
  stops: number
  seconds: number
  /** The direction and every stop on the way. */
  path: string
}

function runsOf(train: Departure): Run[] {
  let path: string = train.direction
  return callsAfter(train).map(({ stationId, arrival }, i) => {
    path += ` ${stationId}`
    return {
      toStationId: stationId,
      stops: i + 1,
      seconds: arrival - train.departure,
      path,
      ...train,
    }
  })
}

/**
 * Everywhere that one train goes from a station all day. Lines share a leg only when they make
 * the very same stops, so a rider can board whichever comes first and count stops.
 */
export function legsFrom(timetable: Timetable, fromStationId: string): TimedLeg[] {
  const runs = regularLines(timetable, fromStationId).flat().flatMap(runsOf)
  const lines = [...groupBy(runs, ({ trip, path }) => `${trip.route} ${path}`).values()]
    .filter(runsAllDay)
    .sort(([a], [b]) => a.trip.route.localeCompare(b.trip.route))
  return [...groupBy(lines, ([{ path }]) => path).values()].map((alike) => {
    const [[{ direction, toStationId, stops }]] = alike
    return {
      routes: alike.map(([{ trip }]) => trip.route),
      direction,
      heading: headingOf(timetable, alike),
      fromStationId,
      toStationId,
      stops,
      destinations: [...new Set(alike.flatMap(usualDestinations))],
      seconds: quantile(
        alike.flat().map(({ seconds }) => seconds),
        0.5,
      ),
    }
  })
}
