// The places where the official tracker times a runner.
import type { Atlas } from '../atlas'
import { estimatedMeters, METERS_PER_MILE, RACE_METERS, type Progress } from '../pace'
import type { Sighting } from '../records'
import { MINUTE, type Instant } from '../time'

export interface TimingMark {
  /** Never a spot's id, even at a spot's distance, so that a split does not move the spectator. */
  id: string
  name: string
  courseMeters: number
}

/** A runner may be a little ahead of the estimate. */
const HEAD_START = 3 * MINUTE

function markAt(name: string, meters: number): TimingMark {
  const courseMeters = Math.floor(meters)
  return { id: `split-${courseMeters}`, name, courseMeters }
}

const kilometerMark = (kilometers: number): TimingMark =>
  markAt(`${kilometers}K`, kilometers * 1000)
const mileMark = (miles: number): TimingMark => markAt(`Mile ${miles}`, miles * METERS_PER_MILE)

export const HALF_MARK = markAt('Half', RACE_METERS / 2)
export const FINISH_MARK = markAt('Finish', RACE_METERS)

export const METRIC_MARKS: readonly TimingMark[] = [
  ...[5, 10, 15, 20].map(kilometerMark),
  HALF_MARK,
  ...[25, 30, 35, 40].map(kilometerMark),
  FINISH_MARK,
]

const MILE_MARKS: readonly TimingMark[] = [
  ...Array.from({ length: 25 }, (_, index) => index + 1),
  25.2,
  26,
].map(mileMark)

export const TIMING_MARKS: readonly TimingMark[] = [...METRIC_MARKS, ...MILE_MARKS]

export function isSplit(atlas: Atlas, { spotId }: Sighting): boolean {
  return !atlas.spots.some(({ id }) => id === spotId)
}

/** "Williamsburg" for a spot, and "Mile 13" or "10K" for an official split. */
export function sightingPlaceName(atlas: Atlas, { spotId, courseMeters }: Sighting): string {
  const place =
    atlas.spots.find(({ id }) => id === spotId) ??
    TIMING_MARKS.find((mark) => mark.courseMeters === courseMeters) ??
    kilometerMark(courseMeters / 1000)
  return place.name
}

/** The marks that the tracker has most likely just reported, in course order. */
export function likelyMarks(progress: Progress, now: Instant): TimingMark[] {
  const reached = estimatedMeters(progress, now + HEAD_START)
  const latestTwo = (marks: readonly TimingMark[]): TimingMark[] =>
    marks.filter((mark, index) => index < 2 || mark.courseMeters <= reached).slice(-2)
  return [METRIC_MARKS, MILE_MARKS]
    .flatMap(latestTwo)
    .sort((a, b) => a.courseMeters - b.courseMeters)
}
