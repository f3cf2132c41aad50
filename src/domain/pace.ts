import { MINUTE, SECOND, type Instant } from './time'

export const RACE_METERS = 42_195
export const METERS_PER_MILE = 1609.344

const RANGE_SHARE = 0.04
const LEAST_HALF_RANGE = 2 * MINUTE

/** A known time at a known distance: the start, a sighting or an official split. */
export interface Checkpoint {
  courseMeters: number
  seenAt: Instant
}

/** All that is known of how a runner's race is going. */
export interface Progress {
  start: Instant
  goalSeconds: number
  /** In course order, each farther and later than the one before it and than the start. */
  checkpoints: readonly Checkpoint[]
  /** The latest checkpoint, or the start. */
  anchor: Checkpoint
  /** Milliseconds per meter, which is also seconds per kilometer. */
  pace: number
}

/** When a runner should pass, before rounding for the screen. */
export interface PassRange {
  center: Instant
  earliest: Instant
  latest: Instant
}

export function goalPace(goalSeconds: number): number {
  return (goalSeconds * SECOND) / RACE_METERS
}

export function paceBetween(from: Checkpoint, to: Checkpoint): number {
  return (to.seenAt - from.seenAt) / (to.courseMeters - from.courseMeters)
}

/** Whether a runner could have been at `first` and then at `second`. */
export function precedes(first: Checkpoint, second: Checkpoint): boolean {
  return first.courseMeters < second.courseMeters && first.seenAt < second.seenAt
}

export function byCourseOrder(a: Checkpoint, b: Checkpoint): number {
  return a.courseMeters - b.courseMeters || a.seenAt - b.seenAt
}

/** The goal's pace with no sighting, and the pace of the latest stretch with any. */
export function progressOf(
  start: Instant,
  goalSeconds: number,
  sightings: readonly Checkpoint[],
): Progress {
  const checkpoints: Checkpoint[] = []
  let anchor: Checkpoint = { courseMeters: 0, seenAt: start }
  let pace = goalPace(goalSeconds)
  for (const sighting of [...sightings].sort(byCourseOrder)) {
    if (!precedes(anchor, sighting)) continue
    pace = paceBetween(anchor, sighting)
    anchor = sighting
    checkpoints.push(sighting)
  }
  return { start, goalSeconds, checkpoints, anchor, pace }
}

/** The range at a distance ahead of the anchor: ±4% of the time since, and at least ±2 minutes. */
export function passRange({ anchor, pace }: Progress, courseMeters: number): PassRange {
  const elapsed = Math.round((courseMeters - anchor.courseMeters) * pace)
  const half = Math.max(Math.round(elapsed * RANGE_SHARE), LEAST_HALF_RANGE)
  const center = anchor.seenAt + elapsed
  return { center, earliest: center - half, latest: center + half }
}

/** About when they passed a distance at or behind the anchor, at an even pace between sightings. */
export function passedAt({ start, checkpoints, anchor }: Progress, courseMeters: number): Instant {
  let before: Checkpoint = { courseMeters: 0, seenAt: start }
  for (const after of checkpoints) {
    if (after.courseMeters >= courseMeters) {
      return before.seenAt + (courseMeters - before.courseMeters) * paceBetween(before, after)
    }
    before = after
  }
  return anchor.seenAt
}

/** Whole minutes behind the goal's even pace at the latest sighting. Ahead of it is negative. */
export function minutesBehindGoal({ start, goalSeconds, anchor }: Progress): number {
  return Math.round((anchor.seenAt - start - anchor.courseMeters * goalPace(goalSeconds)) / MINUTE)
}

/** How far along the course the runner should be. */
export function estimatedMeters({ anchor, pace }: Progress, now: Instant): number {
  return Math.min(RACE_METERS, anchor.courseMeters + Math.max(0, now - anchor.seenAt) / pace)
}
