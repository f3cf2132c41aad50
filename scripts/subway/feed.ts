// Reads the agency's GTFS feed and its list of stations into one Sunday's timetable.
import { join } from 'node:path'
import type { Borough } from '@/domain/atlas'
import { present } from '@/utils/lists'
import { readCsv } from '../lib/files'
import { lastOrdinarySunday } from './calendar'
import { groupBy } from './collections'
import { listDepartures } from './departures'
import { USUAL_CHANGE_SECONDS } from './timetable'
import type { Stop, Timetable, Trip } from './timetable'

/** Assumed between stations of one complex that the feed does not connect, as at South Ferry. */
const UNLISTED_WALK_SECONDS = 300

const BOROUGHS: Record<string, Borough> = {
  Bk: 'Brooklyn',
  Bx: 'Bronx',
  M: 'Manhattan',
  Q: 'Queens',
  SI: 'Staten Island',
}
const STEP_FREE: Record<string, Stop['stepFree']> = { 0: 'no', 1: 'yes', 2: 'partly' }

type ListColumn =
  'GTFS Stop ID' | 'Complex ID' | 'Borough' | 'ADA' | `${'North' | 'South'} Direction Label`
type StopColumn = `stop_${'id' | 'name' | 'lat' | 'lon'}` | 'parent_station'
type TripColumn = `${'trip' | 'route' | 'service' | 'direction'}_id` | 'trip_headsign'
type CallColumn =
  | `${'trip' | 'stop'}_id`
  | `${'arrival' | 'departure'}_time`
  | `${'pickup' | 'drop_off'}_type`
  | 'stop_sequence'

function parseSeconds(time: string): number {
  return time.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0)
}

function readStops(stationList: string, rows: Record<StopColumn, string>[]): Stop[] {
  const listed = groupBy(readCsv<ListColumn>(stationList), (row) => row['GTFS Stop ID'])
  return rows.map(({ stop_id: id, stop_name: name, stop_lat, stop_lon }) => {
    const [row] = present(listed.get(id), `${name} (${id}) in ${stationList}`)
    return {
      id,
      name,
      lat: Number(stop_lat),
      lng: Number(stop_lon),
      borough: present(BOROUGHS[row.Borough], `the borough of ${id}`),
      complexId: row['Complex ID'],
      labels: { N: row['North Direction Label'], S: row['South Direction Label'] },
      stepFree: present(STEP_FREE[row.ADA], `the step-free status of ${id}`),
    }
  })
}

function readTrips(
  folder: string,
  rows: Record<TripColumn, string>[],
  stationOf: ReadonlyMap<string, string>,
): Trip[] {
  const routes = readCsv<'route_id' | 'route_short_name'>(folder, 'routes.txt')
  const routeNames = new Map(routes.map((row) => [row.route_id, row.route_short_name]))
  const callRows = groupBy(readCsv<CallColumn>(folder, 'stop_times.txt'), (row) => row.trip_id)
  return rows.map((trip) => ({
    route: present(routeNames.get(trip.route_id), `route ${trip.route_id}`),
    direction: trip.direction_id === '0' ? 'N' : 'S',
    destination: trip.trip_headsign,
    calls: present(callRows.get(trip.trip_id), `the stops of trip ${trip.trip_id}`)
      .filter((row) => row.pickup_type !== '1' || row.drop_off_type !== '1')
      .sort((a, b) => Number(a.stop_sequence) - Number(b.stop_sequence))
      .map((row) => ({
        stationId: present(stationOf.get(row.stop_id), `stop ${row.stop_id}`),
        arrival: parseSeconds(row.arrival_time),
        departure: parseSeconds(row.departure_time),
      })),
  }))
}

function readTransfers(folder: string, stops: readonly Stop[]): Timetable['transfers'] {
  const transfers = new Map(
    stops.map(({ id, complexId }) => {
      const complex = stops.filter((other) => other.complexId === complexId)
      const walks = new Map(complex.map((other) => [other.id, UNLISTED_WALK_SECONDS]))
      return [id, walks.set(id, USUAL_CHANGE_SECONDS)]
    }),
  )
  const rows = readCsv<'from_stop_id' | 'to_stop_id' | 'min_transfer_time'>(folder, 'transfers.txt')
  for (const { from_stop_id: from, to_stop_id: to, min_transfer_time: seconds } of rows) {
    if (seconds) transfers.get(from)?.set(to, Number(seconds))
  }
  return transfers
}

/** `folder` may hold the whole feed or only its Sunday. */
export function readTimetable(
  source: string,
  folder = join(source, 'subway/gtfs-sunday'),
): Timetable {
  const tripRows = readCsv<TripColumn>(folder, 'trips.txt')
  const sunday = lastOrdinarySunday(
    folder,
    tripRows.map((row) => row.service_id),
  )
  const stopRows = readCsv<StopColumn>(folder, 'stops.txt')
  const trips = readTrips(
    folder,
    tripRows.filter((row) => sunday.serviceIds.has(row.service_id)),
    new Map(stopRows.map((row) => [row.stop_id, row.parent_station])),
  )
  const served = new Set(trips.flatMap(({ calls }) => calls.map(({ stationId }) => stationId)))
  const stops = readStops(
    join(source, 'subway/stations.csv'),
    stopRows.filter((row) => served.has(row.stop_id)),
  )
  const [info] = readCsv<'feed_version'>(folder, 'feed_info.txt')
  return {
    feedVersion: present(info, 'the feed version').feed_version,
    sunday: sunday.date,
    stops: new Map(stops.map((stop) => [stop.id, stop])),
    trips,
    departures: listDepartures(trips),
    transfers: readTransfers(folder, stops),
  }
}
