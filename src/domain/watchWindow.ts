// The lopsided window around the range that real runners pass in. See docs/watch-window.md.
import { clamp } from '@/utils/numbers'
import type { PassRange, Progress } from './pace'
import { MINUTE, type Instant } from './time'
import { HUMAN_PACE, projectionOf } from './windowFeatures'

/** A bathroom line or a hug costs as much over one mile as over ten, and no split foretells it. */
const PAUSE = 6 * MINUTE

/** The fitted constants for one end of the window. */
export interface WindowEnd {
  /** The milliseconds from the gun to the start line that this end supposes. */
  startDelay: number
  /** One for each feature of the projection. Their weighted sum is the log of the slowdown. */
  weights: readonly number[]
}

export interface WindowModel {
  early: WindowEnd
  late: WindowEnd
  /** The late end before any sighting, when the window opens with the range. */
  unseen: WindowEnd
}

export interface WatchWindow {
  watchFrom: Instant
  watchUntil: Instant
}

function passAt(end: WindowEnd, progress: Progress, courseMeters: number): Instant {
  const { from, meters, pace, features } = projectionOf(progress, courseMeters, end.startDelay)
  const slowdown = features.reduce((sum, value, at) => sum + value * (end.weights[at] ?? 0), 0)
  return Math.round(from + meters * clamp(pace * Math.exp(slowdown), HUMAN_PACE))
}

/** When to watch for a runner at a distance. It always contains their `range` there. */
export function watchWindow(
  model: WindowModel,
  progress: Progress,
  courseMeters: number,
  { earliest, latest }: PassRange,
): WatchWindow {
  if (courseMeters <= progress.anchor.courseMeters) {
    return { watchFrom: earliest, watchUntil: latest }
  }
  const seen = progress.checkpoints.length > 0
  const early = seen ? passAt(model.early, progress, courseMeters) : earliest
  const late = passAt(seen ? model.late : model.unseen, progress, courseMeters) + PAUSE
  return { watchFrom: Math.min(early, earliest), watchUntil: Math.max(late, latest) }
}
