import type { Atlas } from '../atlas'
import type { Move } from '../journey'
import { originAt } from '../origin'
import { isNews } from '../positionNews'
import type { Fix, UserData, Whereabouts } from '../records'
import type { LocationStatus } from '../situation'
import { MINUTE, type Instant } from '../time'

function withClues(data: UserData, clues: Partial<Whereabouts>): UserData {
  return { ...data, whereabouts: { ...data.whereabouts, ...clues } }
}

/** Gives the same data for a position that is not news. */
export function withFix(data: UserData, atlas: Atlas, reading: Fix, accuracyMeters = 0): UserData {
  return isNews(atlas, data, reading, accuracyMeters) ? withClues(data, { fix: reading }) : data
}

export function withoutFix(data: UserData): UserData {
  return data.whereabouts.fix ? withClues(data, { fix: null }) : data
}

export function withPickedStation(
  data: UserData,
  atlas: Atlas,
  stationId: string,
  now: Instant,
  status: LocationStatus,
): UserData {
  const { fix } = data.whereabouts
  const locationWorks =
    status === 'on' &&
    fix !== null &&
    originAt(atlas, { kind: 'location', ...fix })?.kind === 'known'
  return withClues(data, { pick: { stationId, at: now, thatDayOnly: locationWorks } })
}

/** "Use my location": the phone's position becomes the newest clue again. */
export function withLocationPreferred(data: UserData, now: Instant): UserData {
  const { fix } = data.whereabouts
  return withClues(data, { pick: null, fix: fix && { ...fix, at: now } })
}

/** "I'm here", which also ends any trip. */
export function withCheckIn(data: UserData, spotId: string, now: Instant): UserData {
  return withClues(data, { checkIn: { spotId, at: now }, heading: null })
}

/** "On my way". Someone who says so late has already left, so they are due within the range. */
export function withHeading(
  data: UserData,
  runnerId: string,
  { spot, passing, journey }: Move,
  now: Instant,
): UserData {
  const from = journey.origin.place
  const arrival = now + Math.round(journey.trip.minutes * MINUTE)
  const dueAt = Math.max(now, Math.min(arrival, passing.latest))
  return withClues(data, {
    heading: { spotId: spot.id, runnerId, from, leftAt: now, dueAt },
    // The last trip may be the only clue that they are at this spot, and this one replaces it.
    ...(from.kind === 'spot' && { checkIn: { spotId: from.spotId, at: now } }),
  })
}

export function withoutHeading(data: UserData): UserData {
  return withClues(data, { heading: null })
}
