// Follows a route through the timetable as a rider would: on each leg, the first train that will do.
import type { RideLeg } from '@/domain/atlas'
import { HOUR, SECOND, newYorkWallClock, onRaceDay } from '@/domain/time'
import type { Instant } from '@/domain/time'
import { changeSeconds } from './changes'
import { firstPassing } from './collections'
import { callsAfter, walkSeconds } from './timetable'
import type { Timetable } from './timetable'

export interface Route<Leg extends RideLeg = RideLeg> {
  fromStationId: string
  toStationId: string
  legs: readonly Leg[]
}

/** From the time of setting off to the time of arriving, in the timetable's seconds. */
export type ArrivalTime = (start: number) => number

interface Train {
  departure: number
  arrival: number
}

function findTrains({ departures }: Timetable, leg: RideLeg): Train[] {
  return (departures.get(leg.fromStationId) ?? [])
    .filter(({ trip, direction }) => direction === leg.direction && leg.routes.includes(trip.route))
    .flatMap((train) => {
      const end = callsAfter(train).find(({ stationId }) => stationId === leg.toStationId)
      return end ? [{ departure: train.departure, arrival: end.arrival }] : []
    })
}

/** Prepares routes to be followed many times. A journey that runs out of trains ends at Infinity. */
export function createJourneys(timetable: Timetable): (route: Route) => ArrivalTime {
  const trainsByLeg = new Map<string, Train[]>()

  function trainsOf(leg: RideLeg): Train[] {
    const key = `${leg.fromStationId} ${leg.toStationId} ${leg.direction} ${leg.routes.join()}`
    const trains = trainsByLeg.get(key) ?? findTrains(timetable, leg)
    trainsByLeg.set(key, trains)
    return trains
  }

  return ({ fromStationId, toStationId, legs }) => {
    const steps = legs.map((leg, i) => {
      const previous = legs[i - 1]
      const toPlatform = previous
        ? changeSeconds(timetable, previous, leg)
        : walkSeconds(timetable, fromStationId, leg.fromStationId)
      return { toPlatform, trains: trainsOf(leg) }
    })
    const lastWalk = walkSeconds(timetable, legs.at(-1)?.toStationId ?? fromStationId, toStationId)
    return (start) => {
      let time = start
      for (const { toPlatform, trains } of steps) {
        const ready = time + toPlatform
        time =
          trains[firstPassing(trains, (train) => train.departure >= ready)]?.arrival ?? Infinity
      }
      return time + lastWalk
    }
  }
}

/** Makes a journey on race day, when the timetable starts at 1:00 because the clocks go back. */
export function arrivalOnRaceDay(journey: ArrivalTime, start: Instant): Instant {
  const noon = onRaceDay(newYorkWallClock(start).getUTCFullYear(), { hour: 12, minute: 0 })
  const zero = noon - 12 * HOUR
  return zero + journey((start - zero) / SECOND) * SECOND
}

/** When someone who is in the first station at `start` on race day gets to the last. */
export function createReplay(timetable: Timetable): (route: Route, start: Instant) => Instant {
  const journeyOf = createJourneys(timetable)
  return (route, start) => arrivalOnRaceDay(journeyOf(route), start)
}
