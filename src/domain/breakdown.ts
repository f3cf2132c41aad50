import type { Move } from './journey'
import { floorMinute, MINUTE, minutesUntil, roundMinute } from './time'

export type TripPartKind =
  | 'walk-to-station'
  | 'wait'
  | 'ride'
  | 'walk-to-spot'
  | 'screening'
  /** How far the watch window opens before the buffer. */
  | 'early-runner'
  | 'buffer'
  /** Leave times round down and ranges to the nearest minute, which can leave one over. */
  | 'rounding'

export interface TripPart {
  kind: TripPartKind
  minutes: number
}

function travelParts({ spot, journey }: Move): TripPart[] {
  const { trip, leaveBy, beThereBy } = journey
  // Only the first walk can hold part of a minute, so it takes what the other parts leave.
  const total = minutesUntil(beThereBy, leaveBy)
  const screening: TripPart = { kind: 'screening', minutes: spot.screeningMinutes }
  switch (trip.kind) {
    case 'none':
      return []
    case 'walk':
      return [{ kind: 'walk-to-spot', minutes: total - screening.minutes }, screening]
    case 'subway':
      return [
        {
          kind: 'walk-to-station',
          minutes: total - trip.waitMinutes - trip.rideMinutes - spot.walkMinutes,
        },
        { kind: 'wait', minutes: trip.waitMinutes },
        { kind: 'ride', minutes: trip.rideMinutes },
        { kind: 'walk-to-spot', minutes: spot.walkMinutes - screening.minutes },
        screening,
      ]
  }
}

/** Whole minutes that add up, exactly, from the leave time to the start of the range as shown. */
export function breakdownOf(move: Move): TripPart[] {
  const { earliest } = move.passing
  const { beThereBy, bufferMinutes } = move.journey
  const parts: TripPart[] = [
    ...travelParts(move),
    { kind: 'early-runner', minutes: minutesUntil(earliest, beThereBy) - bufferMinutes },
    { kind: 'buffer', minutes: bufferMinutes },
    { kind: 'rounding', minutes: (roundMinute(earliest) - floorMinute(earliest)) / MINUTE },
  ]
  return parts.filter(({ minutes }) => minutes > 0)
}
