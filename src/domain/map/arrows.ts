import type { CoursePath } from '../atlas'
import { bearingAt, pointAt } from '../course'
import { metersBetween } from '../geo'
import type { Arrow } from './scene'

/** Evenly spaced arrows on a stretch of the course, leaving out any that would sit on a corner. */
export function arrowsAlong(
  course: CoursePath,
  [fromMeters, toMeters]: readonly [number, number],
  everyMeters: number,
): Arrow[] {
  const arrows: Arrow[] = []
  const reach = everyMeters / 8
  for (let meters = fromMeters + everyMeters / 2; meters < toMeters; meters += everyMeters) {
    const before = pointAt(course, meters - reach)
    const at = pointAt(course, meters)
    const after = pointAt(course, meters + reach)
    const traveled = metersBetween(before, at) + metersBetween(at, after)
    if (metersBetween(before, after) > 0.98 * traveled) {
      arrows.push({ at, bearingDeg: bearingAt(course, meters) })
    }
  }
  return arrows
}
