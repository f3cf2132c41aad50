import { present } from '@/utils/lists'
import type { CoursePath, CoursePoint } from './atlas'
import { offsetMeters } from './geo'

/** The straight stretch that holds a distance. A corner belongs to the stretch that leads to it. */
function stretchAt({ points }: CoursePath, meters: number): [CoursePoint, CoursePoint] {
  const reached = points.findIndex((point) => point.meters >= meters)
  const end = reached === -1 ? points.length - 1 : Math.max(reached, 1)
  return [present(points[end - 1], 'course point'), present(points[end], 'course point')]
}

/** Where a runner is after so many meters. It stops at the start and at the finish. */
export function pointAt(course: CoursePath, meters: number): CoursePoint {
  const [from, to] = stretchAt(course, meters)
  if (meters <= from.meters) return from
  if (meters >= to.meters) return to
  const share = (meters - from.meters) / (to.meters - from.meters)
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
    meters,
  }
}

/** Where runners are heading after so many meters, clockwise from true north. */
export function bearingAt(course: CoursePath, meters: number): number {
  const { east, north } = offsetMeters(...stretchAt(course, meters))
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360
}

export function sliceCourse(
  course: CoursePath,
  fromMeters: number,
  toMeters: number,
): CoursePoint[] {
  const first = pointAt(course, fromMeters)
  const last = pointAt(course, toMeters)
  const between = course.points.filter(
    ({ meters }) => meters > first.meters && meters < last.meters,
  )
  return [first, ...between, last]
}
