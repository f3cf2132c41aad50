// Chooses the one route to show between two stations, by following each candidate all day.
import type { RideTime } from '@/domain/atlas'
import { minBy } from '@/utils/lists'
import { crossoverIds, turnsBack } from './changes'
import { groupBy, mean, quantile } from './collections'
import { legsFrom } from './legs'
import type { TimedLeg } from './legs'
import { createJourneys } from './replay'
import type { Route } from './replay'
import { DAYTIME, walkSeconds } from './timetable'
import type { Timetable } from './timetable'

/** What RideTime counts for each change. */
const CHANGE_MINUTES = 5
/** The share of departures that the wait allowance covers. */
const COVERED_SHARE = 0.9
/** What a change must save, waits included, to be worth a visitor's trouble. */
const CHANGE_PENALTY_SECONDS = 5 * 60
const MOST_LEGS = 4

/** Every minute of the daytime. */
const STARTS = Array.from(
  { length: (DAYTIME.until - DAYTIME.from) / 60 + 1 },
  (_, minute) => DAYTIME.from + minute * 60,
)

type TimedRoute = Route<TimedLeg>
export type Ride = TimedRoute & RideTime

interface Candidate extends TimedRoute {
  cost: number
  /** The cost at the luckiest start. No route that ends with this one can do its part for less. */
  leastCost: number
}

const changesOf = ({ legs }: Route): number => Math.max(0, legs.length - 1)

/** Returns a function that finds the ride to a station from every station that can reach it. */
export function createRouter(timetable: Timetable): (toStationId: string) => Ride[] {
  const stationIds = [...timetable.stops.keys()]
  const allLegs = stationIds.flatMap((id) => legsFrom(timetable, id))
  const legsInto = groupBy(allLegs, ({ toStationId }) => toStationId)
  const crossovers = crossoverIds(timetable)
  const journeyOf = createJourneys(timetable)
  const withinWalk = (id: string): string[] => [...(timetable.transfers.get(id)?.keys() ?? [])]

  function durationsOf(route: Route): number[] {
    const journey = journeyOf(route)
    return STARTS.map((start) => journey(start) - start)
  }

  function judge(route: TimedRoute): Candidate {
    const durations = durationsOf(route)
    const penalty = changesOf(route) * CHANGE_PENALTY_SECONDS
    return {
      ...route,
      cost: mean(durations) + penalty,
      leastCost: Math.min(...durations) + penalty,
    }
  }

  /** Works back from the end, a leg a round, keeping the best route for each train one may board. */
  function bestByFirstTrain(toStationId: string): Candidate[] {
    const best = new Map<string, Candidate>()
    let frontier = [judge({ fromStationId: toStationId, toStationId, legs: [] })]
    for (let round = 1; round <= MOST_LEGS; round++) {
      const penalty = round > 1 ? CHANGE_PENALTY_SECONDS : 0
      for (const rest of frontier) {
        for (const leg of withinWalk(rest.fromStationId).flatMap((id) => legsInto.get(id) ?? [])) {
          if (turnsBack(leg, rest.legs[0]) && !crossovers.has(leg.toStationId)) continue
          const { fromStationId, direction, routes, seconds } = leg
          const train = `${fromStationId} ${direction} ${routes.join()}`
          const toBeat = best.get(train)?.cost ?? Infinity
          if (seconds + penalty + rest.leastCost >= toBeat) continue
          const candidate = judge({ fromStationId, toStationId, legs: [leg, ...rest.legs] })
          if (candidate.cost < toBeat) best.set(train, candidate)
        }
      }
      frontier = [...best.values()]
        .filter(({ legs }) => legs.length === round)
        .sort((a, b) => a.cost - b.cost)
    }
    return [...best.values()]
  }

  function toRide(route: TimedRoute): Ride {
    const { fromStationId, toStationId, legs } = route
    const boardAt = legs[0]?.fromStationId ?? toStationId
    const seconds =
      walkSeconds(timetable, fromStationId, boardAt) +
      legs.reduce((sum, leg) => sum + leg.seconds, 0) +
      walkSeconds(timetable, legs.at(-1)?.toStationId ?? toStationId, toStationId)
    const minutes = Math.round(seconds / 60) + changesOf(route) * CHANGE_MINUTES
    const covered = Math.ceil(quantile(durationsOf(route), COVERED_SHARE) / 60)
    return {
      fromStationId,
      toStationId,
      legs,
      minutes,
      waitMinutes: Math.max(0, covered - minutes),
    }
  }

  return (toStationId) => {
    const boardingAt = groupBy(bestByFirstTrain(toStationId), (route) => route.fromStationId)
    return stationIds.flatMap((fromStationId) => {
      const byTrain = withinWalk(fromStationId).flatMap((id) => boardingAt.get(id) ?? [])
      const options = [[], ...byTrain.map(({ legs }) => legs)]
      const routes = options.map((legs) => ({ fromStationId, toStationId, legs }))
      const best = minBy(routes, (route) => judge(route).cost)
      return best ? [toRide(best)] : []
    })
  }
}
