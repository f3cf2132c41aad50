import { present } from '@/utils/lists'
import { clamp } from '@/utils/numbers'
import { movedBy, offsetMeters, type LatLng } from '../geo'
import type { Framing } from './scene'
import { angleBetween, boundsOf, distance, partWay, type Point, type Size } from './shapes'

/** The card widths that the base maps are cut for. */
export const NARROWEST = 280
export const WIDEST = 640

export interface Projection extends Size {
  center: LatLng
  upDeg: number
  pointsPerMeter: number
}

/** Meters to the right of an origin and below it, on a map with `upDeg` at the top. */
export function turnedMeters(origin: LatLng, place: LatLng, upDeg: number): Point {
  const { east, north } = offsetMeters(origin, place)
  const sin = Math.sin((upDeg * Math.PI) / 180)
  const cos = Math.cos((upDeg * Math.PI) / 180)
  return { x: east * cos - north * sin, y: -east * sin - north * cos }
}

function placeAt(origin: LatLng, meters: Point, upDeg: number): LatLng {
  const zero = { x: 0, y: 0 }
  return movedBy(origin, distance(zero, meters), upDeg + angleBetween(zero, meters))
}

export function heightAt({ heights: [least, most] }: Framing, width: number): number {
  const share = clamp((width - NARROWEST) / (WIDEST - NARROWEST), { min: 0, max: 1 })
  return Math.round(least + (most - least) * share)
}

/** The closest view that holds the whole focus in a card of this width. */
export function fitProjection(framing: Framing, width: number): Projection {
  const { upDeg, focus, margin } = framing
  const height = heightAt(framing, width)
  const origin = present(focus[0], 'point to focus on')
  const { least, most } = boundsOf(focus.map((place) => turnedMeters(origin, place, upDeg)))
  return {
    width,
    height,
    upDeg,
    center: placeAt(origin, partWay(least, most, 0.5), upDeg),
    pointsPerMeter: Math.min(
      (width - 2 * margin.x) / (most.x - least.x),
      (height - 2 * margin.y) / (most.y - least.y),
    ),
  }
}

export function project(projection: Projection, place: LatLng): Point {
  const { center, upDeg, pointsPerMeter, width, height } = projection
  const { x, y } = turnedMeters(center, place, upDeg)
  return { x: width / 2 + x * pointsPerMeter, y: height / 2 + y * pointsPerMeter }
}

export function projectPath(projection: Projection, path: readonly LatLng[]): Point[] {
  return path.map((place) => project(projection, place))
}

export function unproject(projection: Projection, { x, y }: Point): LatLng {
  const { center, upDeg, pointsPerMeter, width, height } = projection
  const meters = { x: (x - width / 2) / pointsPerMeter, y: (y - height / 2) / pointsPerMeter }
  return placeAt(center, meters, upDeg)
}
