// Places what sits on top of any map, drawn or the phone's own: pins, callouts and arrows.
import type { LatLng } from '../geo'
import { placeCallout, type PlacedCallout } from './callouts'
import { COMPASS_RADIUS, LINE_WIDTHS, PIN_RADII } from './metrics'
import { project, projectPath, type Projection } from './projection'
import type { Line, Pin, Scene } from './scene'
import { disc, fitsIn, isClear, mayShowIn, segmentsOf, stepped } from './shapes'
import type { Capsule, Point, Size } from './shapes'

export interface PlacedPin extends Pin {
  center: Point
  callout?: PlacedCallout
}

export interface PlacedArrow {
  at: LatLng
  center: Point
  /** Clockwise from the top of the map. */
  angleDeg: number
}

export interface Marks {
  pins: readonly PlacedPin[]
  arrows: readonly PlacedArrow[]
  compass: Point
  /** The room that lines, pins, callouts and the compass take up. */
  taken: readonly Capsule[]
}

const MOST_STEPS_ASIDE = 20
const FAN_STEPS = [0, 0.7, 1.4, 2.1, 2.9, 4.2]
const FAN_ANGLES_DEG = [180, 0, 135, 225, 45, 315, 90, 270]
const COMPASS_INSET = COMPASS_RADIUS + 8

function lineShapes(lines: readonly Line[], projection: Projection): Capsule[] {
  return lines
    .flatMap(({ kind, path }) => segmentsOf(projectPath(projection, path), LINE_WIDTHS[kind] / 2))
    .filter((segment) => mayShowIn(segment, projection))
}

/** From afar the curb falls under the course line, which would hide the side to stand on. */
function pinShape(pin: Pin, projection: Projection, course: readonly Capsule[]): Capsule {
  let shape = disc(project(projection, pin.at), PIN_RADII[pin.kind])
  if (pin.asideDeg === undefined) return shape
  for (let step = 0; step < MOST_STEPS_ASIDE && !isClear(shape, course); step++) {
    shape = disc(stepped(shape.from, 1, pin.asideDeg - projection.upDeg), shape.radius)
  }
  return shape
}

function freeCorner({ width, height }: Size, taken: readonly Capsule[]): Point {
  const topLeft = { x: COMPASS_INSET, y: COMPASS_INSET }
  const x = width - COMPASS_INSET
  const y = height - COMPASS_INSET
  const corners = [{ ...topLeft, x }, topLeft, { x, y }, { ...topLeft, y }]
  return corners.find((corner) => isClear(disc(corner, COMPASS_RADIUS + 2), taken)) ?? topLeft
}

export function placeMarks(scene: Scene, projection: Projection): Marks {
  const course = lineShapes(
    scene.lines.filter(({ kind }) => kind === 'course'),
    projection,
  )
  const anchors = scene.pins.map((pin) => ({ pin, shape: pinShape(pin, projection, course) }))
  const pinShapes = anchors.flatMap(({ pin, shape }) => (pin.kind === 'approach' ? [] : shape))
  const taken = [...pinShapes, ...lineShapes(scene.lines, projection)]

  const pins = anchors.map(({ pin, shape }) => {
    const barriers = isClear(shape, course) ? course : []
    const callout =
      pin.callout && placeCallout(pin.callout, shape, { size: projection, taken, barriers })
    if (callout) taken.push(callout.shape)
    return { ...pin, center: shape.from, callout }
  })

  const arrows = scene.arrows
    .map(({ at, bearingDeg }) => ({
      at,
      center: project(projection, at),
      angleDeg: bearingDeg - projection.upDeg,
    }))
    .filter(({ center }) => {
      const shape = disc(center, LINE_WIDTHS.course / 2 - 1)
      return fitsIn(shape, projection) && isClear(shape, pinShapes)
    })

  const compass = freeCorner(projection, taken)
  return { pins, arrows, compass, taken: [...taken, disc(compass, COMPASS_RADIUS)] }
}

/** Runners who are level with each other fan out, across the course before along it. */
export function fanOut<T extends { center: Point }>(
  pins: readonly T[],
  radius: number,
  size: Size,
): T[] {
  const taken: Capsule[] = []
  return pins.map((pin) => {
    const center =
      FAN_STEPS.flatMap((steps) =>
        FAN_ANGLES_DEG.map((angle) => stepped(pin.center, steps * radius, angle)),
      ).find((place) => fitsIn(disc(place, radius), size) && isClear(disc(place, radius), taken)) ??
      pin.center
    taken.push(disc(center, radius))
    return { ...pin, center }
  })
}
