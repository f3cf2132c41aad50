// Works out where the one spectator is, once for all their runners.
import type { Atlas } from './atlas'
import { originAt, type NoOrigin, type NoOriginReason, type Origin } from './origin'
import type { Heading, Place, UserData } from './records'
import { isSameDay, type Instant } from './time'

/** "unavailable" also covers a position that is slow to arrive. */
export type LocationStatus = 'off' | 'searching' | 'on' | 'unavailable'

type Entries = Pick<UserData, 'sightings' | 'stops' | 'misses' | 'settings'>
export type SpectatorData = Entries & Pick<UserData, 'whereabouts'>

export interface Situation extends Entries {
  now: Instant
  origin: Origin | NoOrigin
  /** When they reached the spot where they stand, or 0 anywhere else. */
  atSpotSince: Instant
  /** Today's latest "On my way", with where it set off from. */
  heading: (Heading & { origin: Origin }) | null
}

interface Clue {
  place: Place
  at: Instant
}

const WITHOUT_A_FIX: Record<LocationStatus, NoOriginReason> = {
  off: 'location-off',
  searching: 'searching',
  on: 'searching',
  unavailable: 'location-unavailable',
}

function cluesNewestFirst(data: SpectatorData, now: Instant, status: LocationStatus): Clue[] {
  const { fix, checkIn, heading, pick } = data.whereabouts
  const clues: Clue[] = []
  const wasAt = (spotId: string, at: Instant): void => {
    if (at <= now && isSameDay(at, now)) clues.push({ place: { kind: 'spot', spotId }, at })
  }

  // The sort is stable, so of two clues from one instant the first pushed wins.
  if (checkIn) wasAt(checkIn.spotId, checkIn.at)
  for (const { spotId, seenAt } of data.sightings) wasAt(spotId, seenAt)
  if (pick && (!pick.thatDayOnly || isSameDay(pick.at, now))) {
    clues.push({ place: { kind: 'station', stationId: pick.stationId }, at: pick.at })
  }
  // Underground there is no position, and today's last one is still the best guess.
  if (fix && status !== 'off' && (status !== 'unavailable' || isSameDay(fix.at, now))) {
    clues.push({ place: { kind: 'location', lat: fix.lat, lng: fix.lng }, at: fix.at })
  }
  if (heading) wasAt(heading.spotId, heading.dueAt)
  return clues.sort((a, b) => b.at - a.at)
}

function newestOrigin(
  atlas: Atlas,
  clues: Clue[],
  status: LocationStatus,
): Pick<Situation, 'origin' | 'atSpotSince'> {
  let unusable: NoOrigin | undefined
  for (const { place, at } of clues) {
    // An official split names no spot, so it gives no origin and does not move the spectator.
    const origin = originAt(atlas, place)
    if (origin?.kind === 'known') {
      const isStale = origin.place.kind === 'location' && status === 'unavailable'
      return {
        origin: isStale ? { ...origin, name: 'your last location' } : origin,
        atSpotSince: origin.spot ? at : 0,
      }
    }
    unusable ??= origin
  }
  return { origin: unusable ?? { kind: 'none', reason: WITHOUT_A_FIX[status] }, atSpotSince: 0 }
}

function todaysHeading(atlas: Atlas, heading: Heading | null, now: Instant): Situation['heading'] {
  if (!heading || heading.leftAt > now || !isSameDay(heading.leftAt, now)) return null
  const origin = originAt(atlas, heading.from)
  return origin?.kind === 'known' ? { ...heading, origin } : null
}

export function situationOf(
  atlas: Atlas,
  data: SpectatorData,
  now: Instant,
  status: LocationStatus,
): Situation {
  const { sightings, stops, misses, settings, whereabouts } = data
  return {
    now,
    ...newestOrigin(atlas, cluesNewestFirst(data, now, status), status),
    heading: todaysHeading(atlas, whereabouts.heading, now),
    sightings,
    stops,
    misses,
    settings,
  }
}
