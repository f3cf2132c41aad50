// Turns a place into the start of a trip: which station, and how long the walk to it is.
import { minBy, present } from '@/utils/lists'
import type { Atlas, Land, Spot, Station } from './atlas'
import { isInside, metersBetween, type LatLng } from './geo'
import type { Place } from './records'
import { standPoint } from './sides'

/** Closer than this is the same place: no trip to make, and no move to replan for. */
export const SAME_PLACE_METERS = 200

const FARTHEST_STATION_METERS = 3000
const STREET_DETOUR = 1.3
const METERS_PER_MINUTE = 80

export interface Origin {
  kind: 'known'
  place: Place
  /** Reads after "from". */
  name: string
  point: LatLng
  /** The piece of land it is on, when it is not on a pier or a bridge. */
  land: string | undefined
  station: Station
  minutesToStation: number
  spot?: Spot
}

export type NoOriginReason =
  'searching' | 'location-off' | 'location-unavailable' | 'too-far' | 'staten-island'

export interface NoOrigin {
  kind: 'none'
  reason: NoOriginReason
}

export function walkingMinutes(straightMeters: number): number {
  return (straightMeters * STREET_DETOUR) / METERS_PER_MINUTE
}

/** The Staten Island Railway reaches no spot. */
export function needsFerry(station: Station): boolean {
  return station.borough === 'Staten Island'
}

function landAt(atlas: Atlas, point: LatLng): Land | undefined {
  return atlas.lands.find(({ shore }) => isInside(point, shore))
}

export function spotOrigin(atlas: Atlas, spot: Spot): Origin {
  return {
    kind: 'known',
    place: { kind: 'spot', spotId: spot.id },
    name: spot.name,
    point: standPoint(spot, null),
    land: spot.borough,
    station: present(atlas.station(spot.stationId), `station of ${spot.id}`),
    minutesToStation: spot.walkMinutes,
    spot,
  }
}

function stationOrigin(atlas: Atlas, station: Station): Origin | NoOrigin {
  if (needsFerry(station)) return { kind: 'none', reason: 'staten-island' }
  return {
    kind: 'known',
    place: { kind: 'station', stationId: station.id },
    name: station.name,
    point: station,
    land: landAt(atlas, station)?.name,
    station,
    minutesToStation: 0,
  }
}

/** The nearest station that can be walked to: one across a river does not count. */
function nearestStation(atlas: Atlas, point: LatLng, land: Land | undefined): Station | undefined {
  const metersTo = (station: Station): number => metersBetween(point, station)
  const nearestOf = (stations: readonly Station[]): Station | undefined => {
    const nearest = minBy(stations, metersTo)
    if (!nearest || metersTo(nearest) > FARTHEST_STATION_METERS) return undefined
    const sharesIsland = !land || (landAt(atlas, nearest) ?? land).island === land.island
    return sharesIsland ? nearest : nearestOf(stations.filter((station) => station !== nearest))
  }
  return nearestOf(atlas.stations)
}

export function spotAt(atlas: Atlas, point: LatLng): Spot | undefined {
  const metersTo = (spot: Spot): number => metersBetween(point, standPoint(spot, null))
  const spot = minBy(atlas.spots, metersTo)
  return spot && metersTo(spot) <= SAME_PLACE_METERS ? spot : undefined
}

function locationOrigin(atlas: Atlas, point: LatLng): Origin | NoOrigin {
  const spot = spotAt(atlas, point)
  if (spot) return spotOrigin(atlas, spot)

  const land = landAt(atlas, point)
  const station = nearestStation(atlas, point, land)
  if (land?.name === 'Staten Island' || (station && needsFerry(station))) {
    return { kind: 'none', reason: 'staten-island' }
  }
  if (!station) return { kind: 'none', reason: 'too-far' }
  return {
    kind: 'known',
    place: { kind: 'location', lat: point.lat, lng: point.lng },
    name: 'your location',
    point,
    land: land?.name,
    station,
    minutesToStation: walkingMinutes(metersBetween(point, station)),
  }
}

/** Gives nothing for a station or a spot that the atlas does not have. */
export function originAt(atlas: Atlas, place: Place): Origin | NoOrigin | undefined {
  switch (place.kind) {
    case 'station': {
      const station = atlas.station(place.stationId)
      return station && stationOrigin(atlas, station)
    }
    case 'spot': {
      const spot = atlas.spots.find(({ id }) => id === place.spotId)
      return spot && spotOrigin(atlas, spot)
    }
    case 'location':
      return locationOrigin(atlas, place)
  }
}
