// What the watch window knows of a runner. The app and the script that fits it both start here.
import { clamp } from '@/utils/numbers'
import { goalPace, paceBetween, RACE_METERS, type Progress } from './pace'
import type { Instant } from './time'

/** In seconds per kilometer: a little inside the world record, and a slow walk. */
export const HUMAN_PACE = { min: 165, max: 960 } as const

/** The log of a stretch's pace over the whole run's. Beyond these it was a stop or a wrong tap. */
const FADE = { min: -0.4, max: 0.7 } as const

/** A stretch this long is half believed. Over a shorter one, a late tap passes for a change of pace. */
const TELLING_STRETCH_METERS = 2000

/** Near the start, a long wait for the line would turn anyone into a champion. This is the limit. */
const FASTEST_SHARE_OF_PACE = 0.85

/** A run of `meters` at an even `pace` from the time `from`, and the clues to how it will differ. */
interface Projection {
  from: Instant
  meters: number
  pace: number
  features: readonly number[]
}

/** The pace since the start line, which a runner reaches some minutes after the gun. */
function netPace({ start, anchor, goalSeconds }: Progress, startDelay: number): number {
  const gunPace = paceBetween({ courseMeters: 0, seenAt: start }, anchor)
  const fastest = FASTEST_SHARE_OF_PACE * Math.min(gunPace, goalPace(goalSeconds))
  return clamp(Math.max(gunPace - startDelay / anchor.courseMeters, fastest), HUMAN_PACE)
}

/** How much slower than `pace` they have been lately. Zero with one sighting. */
function fade({ checkpoints, anchor }: Progress, pace: number): number {
  const farEnough = anchor.courseMeters - TELLING_STRETCH_METERS
  const since =
    checkpoints.findLast(({ courseMeters }) => courseMeters <= farEnough) ?? checkpoints[0]
  if (!since || since.courseMeters === anchor.courseMeters) return 0
  const meters = anchor.courseMeters - since.courseMeters
  const belief = meters / (meters + TELLING_STRETCH_METERS)
  return belief * clamp(Math.log(paceBetween(since, anchor) / pace), FADE)
}

/** The way to `courseMeters`, supposing that the start line took `startDelay` to reach. */
export function projectionOf(
  progress: Progress,
  courseMeters: number,
  startDelay: number,
): Projection {
  const { anchor } = progress
  const meters = courseMeters - anchor.courseMeters
  const shareAhead = meters / RACE_METERS
  if (progress.checkpoints.length === 0) {
    const from = progress.start + startDelay
    return { from, meters, pace: progress.pace, features: [shareAhead ** 2] }
  }
  const pace = netPace(progress, startDelay)
  const shareDone = anchor.courseMeters / RACE_METERS
  // Peaks at halfway, when the pace so far is all from the easy half and the hard one lies ahead.
  const midRace = shareDone * (1 - shareDone)
  const features = [1, midRace, shareAhead, fade(progress, pace)]
  return { from: anchor.seenAt, meters, pace, features }
}
