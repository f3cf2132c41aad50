import { maxBy, present } from '@/utils/lists'
import { groupBy } from './collections'
import type { Group } from './collections'
import { isDaytime, runsAllDay } from './timetable'
import type { Departure, Timetable, Trip } from './timetable'

/** A sign on fewer of a line's trains than this is not worth a rider's attention. */
const USUAL_DESTINATION_SHARE = 0.1

/**
 * Gives all trains from one station to the next the direction that most of them have. The feed
 * has the M to Manhattan going N on the track where the J, and the station's labels, go S.
 */
function alignDirections(departures: Timetable['departures']): void {
  for (const atStation of departures.values()) {
    const byNextStop = groupBy(
      atStation,
      ({ trip, position }) => trip.calls[position + 1]?.stationId,
    )
    for (const trains of byNextStop.values()) {
      const sides = groupBy(trains, ({ direction }) => direction)
      const [usual] = present(
        maxBy(sides, ([, side]) => side.length),
        'a direction',
      )
      for (const train of trains) train.direction = usual
    }
  }
}

export function listDepartures(trips: readonly Trip[]): Timetable['departures'] {
  const all = trips
    .flatMap((trip) =>
      trip.calls
        .slice(0, -1)
        .map((call, position) => ({ trip, position, direction: trip.direction, ...call })),
    )
    .sort((a, b) => a.departure - b.departure)
  const departures = groupBy(all, ({ stationId }) => stationId)
  alignDirections(departures)
  return departures
}

/** A station's daytime trains, one group for each line and direction that runs all day. */
export function regularLines(timetable: Timetable, stationId: string): Group<Departure>[] {
  const daytime = timetable.departures.get(stationId)?.filter(isDaytime) ?? []
  const lines = groupBy(daytime, ({ trip, direction }) => `${trip.route} ${direction}`)
  return [...lines.values()].filter(runsAllDay)
}

/** What one line's trains are signed for. */
export function usualDestinations(line: readonly Departure[]): string[] {
  return [...groupBy(line, ({ trip }) => trip.destination)]
    .filter(([, trains]) => trains.length >= line.length * USUAL_DESTINATION_SHARE)
    .map(([destination]) => destination)
    .sort()
}
