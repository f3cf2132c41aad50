import type { PassRange, Progress } from './pace'
import type { Instant } from './time'

/** The fitted constants. With none, the window is the range. */
export type WindowModel = null

export interface WatchWindow {
  watchFrom: Instant
  watchUntil: Instant
}

export function watchWindow(
  _model: WindowModel,
  _progress: Progress,
  _courseMeters: number,
  range: PassRange,
): WatchWindow {
  return { watchFrom: range.earliest, watchUntil: range.latest }
}
