// Flat geometry in screen points, with y growing downward.
import { clamp } from '@/utils/numbers'

export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

/** All that lies within `radius` of a segment: a pin, a pill, a word or a piece of a line. */
export interface Capsule {
  from: Point
  to: Point
  radius: number
}

export function distance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2)
}

export function partWay(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }
}

/** The point so far away, at an angle clockwise from straight up. */
export function stepped(from: Point, length: number, angleDeg: number): Point {
  const angle = (angleDeg * Math.PI) / 180
  return { x: from.x + length * Math.sin(angle), y: from.y - length * Math.cos(angle) }
}

export function angleBetween(from: Point, to: Point): number {
  return (Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI
}

export function boundsOf(points: readonly Point[]): { least: Point; most: Point } {
  const xs = points.map(({ x }) => x)
  const ys = points.map(({ y }) => y)
  return {
    least: { x: Math.min(...xs), y: Math.min(...ys) },
    most: { x: Math.max(...xs), y: Math.max(...ys) },
  }
}

export function disc(center: Point, radius: number): Capsule {
  return { from: center, to: center, radius }
}

export function segmentsOf(path: readonly Point[], radius: number): Capsule[] {
  return path.slice(1).map((to, index) => ({ from: path[index] ?? to, to, radius }))
}

export function nearestOn({ from, to }: Capsule, point: Point): Point {
  const dx = to.x - from.x
  const dy = to.y - from.y
  const share = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1)
  return partWay(from, to, clamp(share, { min: 0, max: 1 }))
}

export function distanceTo(segment: Capsule, point: Point): number {
  return distance(nearestOn(segment, point), point)
}

function separates({ from, to }: Capsule, other: Capsule): boolean {
  const side = ({ x, y }: Point): number =>
    (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x)
  return side(other.from) * side(other.to) < 0
}

function areApartOn(axis: keyof Point, a: Capsule, b: Capsule): boolean {
  const reach = a.radius + b.radius
  return (
    Math.min(a.from[axis], a.to[axis]) - Math.max(b.from[axis], b.to[axis]) >= reach ||
    Math.min(b.from[axis], b.to[axis]) - Math.max(a.from[axis], a.to[axis]) >= reach
  )
}

export function overlaps(a: Capsule, b: Capsule): boolean {
  if (areApartOn('x', a, b) || areApartOn('y', a, b)) return false
  if (separates(a, b) && separates(b, a)) return true
  const gap = Math.min(
    distanceTo(a, b.from),
    distanceTo(a, b.to),
    distanceTo(b, a.from),
    distanceTo(b, a.to),
  )
  return gap < a.radius + b.radius
}

export function isClear(shape: Capsule, taken: readonly Capsule[]): boolean {
  return !taken.some((other) => overlaps(shape, other))
}

/** Keeps words off the edge, and out of a card's rounded corners. */
const EDGE_GAP = 4

export function fitsIn({ from, to, radius }: Capsule, { width, height }: Size): boolean {
  const inset = radius + EDGE_GAP
  return [from, to].every(
    ({ x, y }) => x >= inset && x <= width - inset && y >= inset && y <= height - inset,
  )
}

/** False only for a shape that is surely out of view. */
export function mayShowIn(shape: Capsule, { width, height }: Size): boolean {
  const frame = { from: { x: 0, y: 0 }, to: { x: width, y: height }, radius: 0 }
  return !areApartOn('x', shape, frame) && !areApartOn('y', shape, frame)
}
