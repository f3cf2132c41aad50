// A small subway in the shape of the agency's full feed.
//
//   A ─ B ─ C ─ D    The 1 and 2 call everywhere, and the 3 runs from A straight to D.
//           ┊        C and X are one complex, two minutes' walk apart.
//           X ─ Y    A shuttle, with one timetable for summer and another for fall.
//   P ─ Q            An island.
import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const STATIONS = ['A', 'B', 'C', 'D', 'X', 'Y', 'P', 'Q']
const BOROUGHS: Record<string, string> = { Y: 'Q', P: 'SI', Q: 'SI' }
const LOCAL = { A: 0, B: 4, C: 8, D: 12 }

/** Times are minutes. Trains run from `first` until 25:00. */
const LINES = [
  { route: '1', service: 'Sunday', first: 360, every: 10, calls: LOCAL },
  { route: '2', service: 'Sunday', first: 365, every: 10, calls: LOCAL },
  { route: '3', service: 'Sunday', first: 360, every: 10, calls: { A: 0, D: 5 } },
  {
    route: '1',
    service: 'Sunday',
    first: 360,
    every: 10,
    calls: { D: 0, C: 4, A: 12 },
    south: true,
  },
  { route: 'GS', service: 'Summer', first: 360, every: 15, calls: { X: 0, Y: 3 } },
  { route: 'GS', service: 'Fall', first: 360, every: 20, calls: { X: 0, Y: 3 } },
  { route: 'SI', service: 'Sunday', first: 360, every: 30, calls: { P: 0, Q: 9 } },
  { route: 'W', service: 'Weekday', first: 360, every: 5, calls: { A: 0, Y: 1 } },
  { route: 'W', service: 'Sunday', first: 600, every: 1000, calls: { A: 0, Y: 1 } },
]

const clock = (minutes: number) =>
  [Math.floor(minutes / 60), minutes % 60, 0].map((n) => String(n).padStart(2, '0')).join(':')

function tripFiles() {
  const trips = ['route_id,trip_id,service_id,trip_headsign,direction_id']
  const times = []
  for (const { route, service, first, every, calls, south } of LINES) {
    for (let start = first; start <= 25 * 60; start += every) {
      const id = trips.length
      trips.push(`${route},${id},${service},${Object.keys(calls).at(-1)} St,${south ? 1 : 0}`)
      for (const [stop, after] of Object.entries(calls)) {
        const time = clock(start + after)
        times.unshift(`${id},${stop}${south ? 'S' : 'N'},${time},${time},${after}`)
      }
    }
  }
  return {
    'trips.txt': trips,
    'stop_times.txt': ['trip_id,stop_id,arrival_time,departure_time,stop_sequence', ...times],
  }
}

const FEED = {
  ...tripFiles(),
  'feed_info.txt': ['feed_version', 'made-up'],
  'calendar.txt': [
    'service_id,monday,sunday,start_date,end_date',
    'Weekday,1,0,20270601,20271029',
    'Sunday,0,1,20270601,20271029',
    'Summer,0,1,20270601,20270906',
    'Fall,0,1,20270907,20271231',
  ],
  'calendar_dates.txt': [
    'service_id,date,exception_type',
    'Sunday,20271024,2',
    'Weekday,20271024,1',
  ],
  'routes.txt': ['route_id,route_short_name', '1,1', '2,2', '3,3', 'W,W', 'GS,S', 'SI,"SIR"'],
  'stops.txt': [
    'stop_id,stop_name,stop_lat,stop_lon,parent_station',
    ...STATIONS.flatMap((id) =>
      ['', 'N', 'S'].map((side) => `${id}${side},${id} St,40.7,-74,${side && id}`),
    ),
  ],
  'transfers.txt': ['from_stop_id,to_stop_id,min_transfer_time', 'C,X,120', 'X,C,120', 'C,C,0'],
}

const STATION_LIST = [
  'GTFS Stop ID,Complex ID,Borough,North Direction Label,South Direction Label,ADA',
  ...STATIONS.map((id) =>
    id === 'X'
      ? 'X,C,M,Outbound,Last Stop,2'
      : `${id},${id},${BOROUGHS[id] ?? 'M'},Uptown,Downtown,0`,
  ),
]

/** Writes the feed to a new temporary source folder, and returns that folder. */
export function writeMadeUpFeed(): string {
  const source = mkdtempSync(join(tmpdir(), 'subway-'))
  mkdirSync(join(source, 'subway/gtfs-sunday'), { recursive: true })
  writeFileSync(join(source, 'subway/stations.csv'), STATION_LIST.join('\n'))
  for (const [name, lines] of Object.entries(FEED)) {
    writeFileSync(join(source, 'subway/gtfs-sunday', name), lines.join('\r\n'))
  }
  return source
}
