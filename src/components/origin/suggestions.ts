import { FERRY_STATION_IDS, stationById } from '@/data/stations'
import type { Station } from '@/domain/atlas'

const stationsOf = (ids: readonly string[]): Station[] => ids.flatMap((id) => stationById(id) ?? [])

/** Times Square, Grand Central, Penn Station and the other hubs where visitors stay or arrive. */
export const HUBS = stationsOf(['R16', '631', 'A28', 'R20', 'A24', 'A38', 'D24', '719'])

export const FERRY_STATIONS = stationsOf(FERRY_STATION_IDS)

export const FERRY_ADVICE = {
  title: 'Take the ferry first',
  message:
    'The Staten Island Railway reaches no spot. Ride the free ferry from St. George, then start from a station at its Manhattan end. Leave times count from there.',
}
