import type { Spot } from '@/domain/atlas'
import { metersBetween, type LatLng } from '@/domain/geo'
import { turnedMeters } from '@/domain/map/projection'
import { standPoint } from '@/domain/sides'
import { minBy, present } from '@/utils/lists'
import { readCsv } from '../lib/files'

type Column = 'GTFS Stop ID' | 'Exit Allowed' | 'Entrance Latitude' | 'Entrance Longitude'

/** For each Fourth Avenue spot, the exit on the runner's left nearest to where orange bibs pass. */
export function findWestExits(source: string, spots: readonly Spot[]): Record<string, LatLng> {
  const entrances = readCsv<Column>(source, 'subway/entrances.csv')
  const westExit = (spot: Spot): LatLng | undefined =>
    minBy(
      entrances
        .filter((row) => row['GTFS Stop ID'] === spot.stationId && row['Exit Allowed'] === 'YES')
        .map((row) => ({
          lat: Number(row['Entrance Latitude']),
          lng: Number(row['Entrance Longitude']),
        }))
        .filter((exit) => turnedMeters(spot, exit, spot.runnerBearingDeg).x < 0),
      (exit) => metersBetween(exit, standPoint(spot, 'orange')),
    )
  return Object.fromEntries(
    spots
      .filter(({ orangeStandSide }) => orangeStandSide)
      .map((spot) => [spot.id, present(westExit(spot), `west exit for ${spot.id}`)]),
  )
}
