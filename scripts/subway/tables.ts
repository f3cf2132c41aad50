import { LEG_ROW, NONE, ONWARD_ROW, RIDE_ROW } from '@/data/subwayTables'
import type { RideTable, ServiceTable, Sign, StationTable, Stretch } from '@/data/subwayTables'
import type { RideLeg } from '@/domain/atlas'
import type { Row } from '@/utils/packedRows'
import { packPath } from '@/utils/polyline'
import { createPool } from './collections'
import { createRouter } from './router'
import { deriveService } from './service'
import { deriveStations } from './stations'
import type { Timetable } from './timetable'

export function stationTable(timetable: Timetable): StationTable {
  const stations = deriveStations(timetable)
  const stretches = createPool<Stretch>()
  const rows: StationTable['rows'] = stations.map((station) => [
    station.id,
    station.name,
    stretches.placeOf([
      station.borough,
      station.routes,
      station.directions.N,
      station.directions.S,
    ]),
    station.stepFree,
    station.complexId,
  ])
  return { stretches: stretches.values, points: packPath(stations), rows }
}

export function rideTable(timetable: Timetable, toStationIds: string[]): RideTable {
  const stationIds = [...timetable.stops.keys()]
  const ridesTo = createRouter(timetable)
  const signs = createPool<Sign>()
  const legs = createPool<Row<'sign' | 'from' | 'to' | 'stops'>>()
  const onward = createPool<Row<'leg' | 'onward'>>()

  function chain([first, ...rest]: readonly RideLeg[]): Row<'leg' | 'onward'> {
    if (!first) return { leg: NONE, onward: NONE }
    const { routes, direction, heading, destinations } = first
    return {
      leg: legs.placeOf({
        sign: signs.placeOf([routes, direction, heading, destinations]),
        from: stationIds.indexOf(first.fromStationId),
        to: stationIds.indexOf(first.toStationId),
        stops: first.stops,
      }),
      onward: rest.length > 0 ? onward.placeOf(chain(rest)) : NONE,
    }
  }

  const rows = toStationIds.flatMap((toStationId) => {
    const rides = new Map(ridesTo(toStationId).map((ride) => [ride.fromStationId, ride]))
    return stationIds.map((id) => {
      const ride = rides.get(id) ?? { minutes: NONE, waitMinutes: 0, legs: [] }
      return { minutes: ride.minutes, waitMinutes: ride.waitMinutes, ...chain(ride.legs) }
    })
  })

  return {
    toStationIds,
    rides: RIDE_ROW.pack(rows),
    onward: ONWARD_ROW.pack(onward.values),
    legs: LEG_ROW.pack(legs.values),
    signs: signs.values,
  }
}

export function serviceTable(timetable: Timetable, stationIds: string[]): ServiceTable {
  return {
    vintage: { feedVersion: timetable.feedVersion, sunday: timetable.sunday },
    lines: Object.fromEntries(stationIds.map((id) => [id, deriveService(timetable, id)])),
  }
}
