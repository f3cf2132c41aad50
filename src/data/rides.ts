import type { RideLeg, RideTime } from '@/domain/atlas'
import { present } from '@/utils/lists'
import packed from './generated/rides.json'
import { stationPlaces, stations } from './stations'
import { LEG_ROW, NONE, ONWARD_ROW, RIDE_ROW } from './subwayTables'
import type { RideTable } from './subwayTables'

const { toStationIds, rides, onward, legs, signs } = packed as RideTable

function findRow(fromStationId: string, toStationId: string): number | undefined {
  const block = toStationIds.indexOf(toStationId)
  const place = stationPlaces.get(fromStationId)
  return block < 0 || place === undefined ? undefined : block * stations.length + place
}

function readLeg(row: number): RideLeg {
  const sign = present(signs[LEG_ROW.read(legs, row, 'sign')], 'a sign')
  const [routes, direction, heading, destinations] = sign
  return {
    routes,
    direction,
    heading,
    destinations,
    fromStationId: present(stations[LEG_ROW.read(legs, row, 'from')], 'a station').id,
    toStationId: present(stations[LEG_ROW.read(legs, row, 'to')], 'a station').id,
    stops: LEG_ROW.read(legs, row, 'stops'),
  }
}

/** The ride to a spot's station. There is none from Staten Island. */
export function rideTime(fromStationId: string, toStationId: string): RideTime | undefined {
  const row = findRow(fromStationId, toStationId)
  if (row === undefined) return undefined
  const minutes = RIDE_ROW.read(rides, row, 'minutes')
  const waitMinutes = RIDE_ROW.read(rides, row, 'waitMinutes')
  return minutes === NONE ? undefined : { fromStationId, toStationId, minutes, waitMinutes }
}

/**
 * The trains of that ride, or none when the two stations are one complex. The first may leave
 * from a station one walk away, and the last may end one walk short.
 */
export function rideLegs(fromStationId: string, toStationId: string): RideLeg[] {
  const row = findRow(fromStationId, toStationId)
  if (row === undefined) return []
  const legRows = [RIDE_ROW.read(rides, row, 'leg')]
  let next = RIDE_ROW.read(rides, row, 'onward')
  while (next !== NONE) {
    legRows.push(ONWARD_ROW.read(onward, next, 'leg'))
    next = ONWARD_ROW.read(onward, next, 'onward')
  }
  return legRows.filter((legRow) => legRow !== NONE).map(readLeg)
}
