import type { Station } from '@/domain/atlas'
import { present } from '@/utils/lists'
import { unpackPath } from '@/utils/polyline'
import packed from './generated/stations.json'
import type { StationTable } from './subwayTables'

const { stretches, points, rows } = packed as StationTable
const positions = unpackPath(points)

export const stations: readonly Station[] = rows.map(
  ([id, name, stretch, stepFree, complexId], place) => {
    const { lat, lng } = present(positions[place], 'a position')
    const [borough, routes, N, S] = present(stretches[stretch], 'a stretch of line')
    return { id, name, lat, lng, borough, routes, directions: { N, S }, stepFree, complexId }
  },
)

/** South Ferry, Whitehall St and Bowling Green, where the Staten Island Ferry lands. */
export const FERRY_STATION_IDS: readonly string[] = ['142', 'R27', '420']

/** Each station's place in `stations`, by which the ride table knows it. */
export const stationPlaces: ReadonlyMap<string, number> = new Map(
  stations.map(({ id }, place) => [id, place]),
)

export function stationById(id: string): Station | undefined {
  const place = stationPlaces.get(id)
  return place === undefined ? undefined : stations[place]
}
