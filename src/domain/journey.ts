// The one travel rule: how to get from an origin to a spot, and the minute to leave.
import { present } from '@/utils/lists'
import type { Atlas, Spot } from './atlas'
import type { Passing } from './forecast'
import { countCrossings, metersBetween } from './geo'
import { SAME_PLACE_METERS, walkingMinutes, type Origin } from './origin'
import type { Runner, Settings } from './records'
import { standPoint } from './sides'
import { floorMinute, MINUTE, type Instant } from './time'

/** `minutes` is the whole trip, without the buffer. */
export type Trip =
  | { kind: 'none'; minutes: 0 }
  | { kind: 'walk'; minutes: number }
  | { kind: 'subway'; minutes: number; waitMinutes: number; rideMinutes: number }

export interface Journey {
  origin: Origin
  trip: Trip
  bufferMinutes: number
  /** Both are rounded down to the minute. */
  beThereBy: Instant
  leaveBy: Instant
}

/** A spot to go to, with when the runner passes it and the way there. */
export interface Move {
  spot: Spot
  passing: Passing
  journey: Journey
}

export type TravelSettings = Pick<Settings, 'bufferMinutes' | 'allowances'>

export function tripTo(
  atlas: Atlas,
  origin: Origin,
  spot: Spot,
  { bibColor, raceYear }: Pick<Runner, 'bibColor' | 'raceYear'>,
  { allowances }: TravelSettings,
): Trip {
  const from = origin.spot ? standPoint(origin.spot, bibColor) : origin.point
  const to = standPoint(spot, bibColor)
  const meters = metersBetween(from, to)
  if (meters <= SAME_PLACE_METERS) return { kind: 'none', minutes: 0 }

  const ride = present(atlas.rideTime(origin.station.id, spot.stationId), 'ride time')
  const waitMinutes = allowances ? ride.waitMinutes : 0
  const bySubway = origin.minutesToStation + waitMinutes + ride.minutes + spot.walkMinutes
  const onFoot = walkingMinutes(meters) + spot.screeningMinutes
  const walkWins =
    onFoot < bySubway &&
    origin.land === spot.borough &&
    countCrossings(from, to, atlas.course(raceYear).points) === 0
  return walkWins
    ? { kind: 'walk', minutes: onFoot }
    : { kind: 'subway', minutes: bySubway, waitMinutes, rideMinutes: ride.minutes }
}

/** Times a trip so that it ends before the runner can pass. */
export function journeyFor(
  origin: Origin,
  trip: Trip,
  { earliest, watchFrom }: Passing,
  settings: TravelSettings,
): Journey {
  const bufferMinutes = trip.kind === 'none' ? 0 : settings.bufferMinutes
  const buffered = earliest - bufferMinutes * MINUTE
  const beThereBy = settings.allowances ? Math.min(buffered, watchFrom) : buffered
  const leaveBy = floorMinute(beThereBy - Math.round(trip.minutes * MINUTE))
  return { origin, trip, bufferMinutes, beThereBy: floorMinute(beThereBy), leaveBy }
}

/** A leave time holds through its own minute. */
export function isInTime({ leaveBy }: Journey, now: Instant): boolean {
  return leaveBy >= floorMinute(now)
}
