// Every place where a name could go, the most wanted first.
import { LABEL_FONT_SIZE, LINE_WIDTHS, SIDEWALK_METERS, textWidth } from './metrics'
import { project, type Projection } from './projection'
import type { PlaceName } from './scene'
import { angleBetween, distance, partWay, stepped, type Capsule, type Point } from './shapes'

export interface Label {
  text: string
  center: Point
  /** Clockwise from level. */
  tiltDeg: number
  shape: Capsule
  isOnStreet?: boolean
}

export type WantedName = Pick<PlaceName, 'text'> & Partial<PlaceName>

const HALF_HEIGHT = LABEL_FONT_SIZE / 2 + 1.5
const SLIDE_STEP = 8
const PLACE_NUDGES = [0, 6, -6, 12, -12, 20, -20]
/** A name would rather slide this far along its street than move beside it. */
const BESIDE_COST = 70
export const CLEARANCE = 2

function labelAt(text: string, width: number, center: Point, tiltDeg: number): Label {
  const end = (side: number): Point => stepped(center, width / 2 - 3, tiltDeg + side)
  return { text, center, tiltDeg, shape: { from: end(-90), to: end(90), radius: HALF_HEIGHT } }
}

export function placeChoices({ text, at }: PlaceName, projection: Projection): Label[] {
  const wanted = project(projection, at)
  const width = textWidth(text, LABEL_FONT_SIZE)
  return PLACE_NUDGES.flatMap((x) =>
    PLACE_NUDGES.map((y) => ({ x: wanted.x + x, y: wanted.y + y })),
  )
    .sort((a, b) => distance(a, wanted) - distance(b, wanted))
    .map((center) => labelAt(text, width, center, 0))
}

/** Text reads from left to right, and upward on anything near upright. */
function readableTilt({ from, to }: Capsule): number {
  return ((angleBetween(from, to) + 380) % 180) - 110
}

/** Avenues line up along the bottom and cross streets down the middle, as on a printed map. */
function untidiness({ center, tiltDeg, shape }: Label, { width, height }: Projection): number {
  return Math.abs(tiltDeg) > 45 ? height - shape.from.y : Math.abs(center.x - width / 2)
}

export function streetChoices(
  { text, at }: WantedName,
  blocks: readonly Capsule[],
  projection: Projection,
): Label[] {
  const width = textWidth(text, LABEL_FONT_SIZE)
  const wanted = at && project(projection, at)
  const choices: { label: Label; cost: number }[] = []
  for (const block of blocks) {
    const length = distance(block.from, block.to)
    const tilt = readableTilt(block)
    const pastCurb = block.radius + SIDEWALK_METERS * projection.pointsPerMeter + HALF_HEIGHT
    const pastCourse = Math.max(pastCurb, LINE_WIDTHS.course / 2 + HALF_HEIGHT + CLEARANCE + 1)
    const offsets = new Set([0, pastCurb, -pastCurb, pastCourse, -pastCourse])
    // A name may overhang a short block, but not by so much that it seems to be the next one's.
    for (let along = width / 3; along <= length - width / 3; along += SLIDE_STEP) {
      const middle = partWay(block.from, block.to, along / length)
      for (const offset of offsets) {
        const label = labelAt(text, width, stepped(middle, offset, tilt), tilt)
        const astray = wanted ? 2 * distance(label.center, wanted) : untidiness(label, projection)
        const cost = astray + (offset === 0 ? 0 : BESIDE_COST + 2 * Math.abs(offset))
        choices.push({ label: { ...label, isOnStreet: offset === 0 }, cost })
      }
    }
  }
  return choices.sort((a, b) => a.cost - b.cost).map(({ label }) => label)
}
