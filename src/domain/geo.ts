export interface LatLng {
  lat: number
  lng: number
}

const RADIANS = Math.PI / 180
const METERS_PER_DEGREE = 6_371_000 * RADIANS

/** Meters east and north from one point to another. A flat earth is exact enough within a city. */
export function offsetMeters(from: LatLng, to: LatLng): { east: number; north: number } {
  const shrink = Math.cos(((from.lat + to.lat) / 2) * RADIANS)
  return {
    east: (to.lng - from.lng) * METERS_PER_DEGREE * shrink,
    north: (to.lat - from.lat) * METERS_PER_DEGREE,
  }
}

export function metersBetween(a: LatLng, b: LatLng): number {
  const { east, north } = offsetMeters(a, b)
  return Math.sqrt(east * east + north * north)
}

/** The point so many meters away, on a bearing clockwise from north. */
export function movedBy(from: LatLng, meters: number, bearingDeg: number): LatLng {
  const degrees = meters / METERS_PER_DEGREE
  return {
    lat: from.lat + degrees * Math.cos(bearingDeg * RADIANS),
    lng: from.lng + (degrees * Math.sin(bearingDeg * RADIANS)) / Math.cos(from.lat * RADIANS),
  }
}

function isLeftOf(a: LatLng, b: LatLng, point: LatLng): boolean {
  return (b.lng - a.lng) * (point.lat - a.lat) > (b.lat - a.lat) * (point.lng - a.lng)
}

/** How many times the straight line between two points crosses a path. */
export function countCrossings(from: LatLng, to: LatLng, path: readonly LatLng[]): number {
  let count = 0
  let previous: LatLng | undefined
  let wasLeft = false
  for (const point of path) {
    const isLeft = isLeftOf(from, to, point)
    if (
      previous &&
      isLeft !== wasLeft &&
      isLeftOf(previous, point, from) !== isLeftOf(previous, point, to)
    ) {
      count++
    }
    previous = point
    wasLeft = isLeft
  }
  return count
}

/** Whether a point lies inside a ring whose last point repeats its first. */
export function isInside(point: LatLng, ring: readonly LatLng[]): boolean {
  let inside = false
  let previous: LatLng | undefined
  for (const corner of ring) {
    // Each edge that lies due east of the point flips the answer.
    const isAbove = corner.lat > point.lat
    if (previous && previous.lat > point.lat !== isAbove) {
      if (isLeftOf(previous, corner, point) === isAbove) inside = !inside
    }
    previous = corner
  }
  return inside
}
