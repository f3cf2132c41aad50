// The yardstick for the routes shown: the earliest arrival of a rider who knows the whole timetable
// and changes as often as it pays. One backward scan of every hop finds it for all starts at once.
import { present } from '@/utils/lists'
import { firstPassing } from './collections'
import type { ArrivalTime } from './replay'
import { walkSeconds } from './timetable'
import type { Timetable, Trip } from './timetable'

export function fastestJourneysTo(
  timetable: Timetable,
  toStationId: string,
): (fromStationId: string) => ArrivalTime {
  /** By station, latest first: each departure that gets there sooner than all later ones. */
  const worthBoarding = new Map<string, { departure: number; arrival: number }[]>(
    [...timetable.stops.keys()].map((id) => [id, []]),
  )

  function arrivalFrom(stationId: string, time: number, isChange: boolean): number {
    let earliest = time + walkSeconds(timetable, stationId, toStationId)
    for (const [id, seconds] of timetable.transfers.get(stationId) ?? []) {
      const ready = time + (isChange || id !== stationId ? seconds : 0)
      const trains = worthBoarding.get(id) ?? []
      const next = trains[firstPassing(trains, ({ departure }) => departure < ready) - 1]
      if (next) earliest = Math.min(earliest, next.arrival)
    }
    return earliest
  }

  const aboard = new Map<Trip, number>()
  const hops = [...timetable.departures.values()].flat().sort((a, b) => b.departure - a.departure)
  for (const { stationId, departure, trip, position } of hops) {
    const next = present(trip.calls[position + 1], 'the next stop')
    const arrival = Math.min(
      aboard.get(trip) ?? Infinity,
      arrivalFrom(next.stationId, next.arrival, true),
    )
    aboard.set(trip, arrival)
    const trains = worthBoarding.get(stationId) ?? []
    if (arrival < (trains.at(-1)?.arrival ?? Infinity)) trains.push({ departure, arrival })
  }

  return (fromStationId) => (start) => arrivalFrom(fromStationId, start, false)
}
