// A sighting on its way to being saved. Answers collect here, so that backing out changes nothing.
import type { Atlas } from '../atlas'
import { isSameStart, withoutSightings, type SightingChange } from '../edits/sightings'
import type { Runner, Sighting, UserData } from '../records'
import type { Instant } from '../time'
import { reviewSighting, type Entry, type SightingReview } from './sightingReview'

/** A spot or a timing mark. */
interface CoursePlace {
  id: string
  courseMeters: number
}

/** What the spectator reports. */
export interface Report {
  place: CoursePlace
  seenAt: Instant
  entry: Entry
}

export interface SightingDraft {
  sighting: Sighting
  entry: Entry
  /** With the start that the answers gave them. */
  runner: Runner
  /** The sightings that the spectator agreed to give up for this one. */
  dropped: readonly Sighting[]
  keepsStart?: boolean
  keepsPace?: boolean
}

export function draftOf(
  runner: Runner,
  id: string,
  { place, seenAt, entry }: Report,
): SightingDraft {
  const { id: spotId, courseMeters } = place
  const sighting: Sighting = { id, runnerId: runner.id, spotId, courseMeters, seenAt }
  if (entry === 'elapsed') sighting.elapsed = true
  return { sighting, entry, runner, dropped: [] }
}

export function reviewDraft(
  atlas: Atlas,
  data: UserData,
  { runner, sighting, dropped, entry }: SightingDraft,
  now: Instant,
): SightingReview {
  return reviewSighting(
    atlas,
    runner,
    withoutSightings(data, dropped).sightings,
    sighting,
    now,
    entry,
  )
}

/** `before` is the runner as they were when the draft began. */
export function changeOf(
  data: UserData,
  before: Runner,
  { runner, sighting, dropped }: SightingDraft,
): SightingChange {
  return {
    runnerId: runner.id,
    added: [sighting],
    removed: [...dropped, ...data.sightings.filter(({ id }) => id === sighting.id)],
    start: isSameStart(before, runner) ? undefined : { from: before, to: runner },
  }
}
