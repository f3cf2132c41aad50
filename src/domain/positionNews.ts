// A kept position becomes the newest clue. One that says nothing new would replan for nothing, and
// overrule what the spectator chose.
import type { Atlas } from './atlas'
import { metersBetween } from './geo'
import { SAME_PLACE_METERS, spotAt } from './origin'
import type { Fix } from './records'
import { situationOf, type SpectatorData } from './situation'
import { isSameDay } from './time'

/** Someone who says they are at a spot may stand a few blocks along it, but not this far away. */
const ELSEWHERE_METERS = 600

export function isNews(
  atlas: Atlas,
  data: SpectatorData,
  reading: Fix,
  accuracyMeters: number,
): boolean {
  const { fix, heading } = data.whereabouts
  if (!fix || !isSameDay(fix.at, reading.at)) return true

  const hasMoved = metersBetween(fix, reading) > Math.max(SAME_PLACE_METERS, accuracyMeters)
  if (hasMoved || accuracyMeters > SAME_PLACE_METERS) return hasMoved

  const spot = spotAt(atlas, reading)
  const reachesASpot = spot !== undefined && spot !== spotAt(atlas, fix)
  const isFirstSinceDue = heading !== null && fix.at < heading.dueAt && heading.dueAt <= reading.at
  const { origin } = situationOf(atlas, data, reading.at, 'on')
  const isElsewhere =
    origin.kind === 'known' &&
    !!origin.spot &&
    metersBetween(origin.point, reading) > ELSEWHERE_METERS
  return reachesASpot || isFirstSinceDue || isElsewhere
}
