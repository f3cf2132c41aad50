// Names places and streets, most important first. A name with no free room is left out.
import { LABEL_FONT_SIZE, LINE_WIDTHS, streetWidth, textWidth } from './metrics'
import { project, projectPath, type Projection } from './projection'
import type { PlaceName, Scene, Street } from './scene'
import { angleBetween, distance, distanceTo, fitsIn, isClear, mayShowIn } from './shapes'
import { partWay, segmentsOf, stepped, type Capsule, type Point } from './shapes'

export interface Label {
  text: string
  center: Point
  /** Clockwise from level. */
  tiltDeg: number
  shape: Capsule
}

const HALF_HEIGHT = LABEL_FONT_SIZE / 2 + 1.5
const SLIDE_STEP = 8
const PLACE_NUDGES = [0, 6, -6, 12, -12, 20, -20]
/** A name moves beside its street only when no place on it is free. */
const BESIDE_COST = 1000

function labelAt(text: string, width: number, center: Point, tiltDeg: number): Label {
  const end = (side: number): Point => stepped(center, width / 2 - 3, tiltDeg + side)
  return { text, center, tiltDeg, shape: { from: end(-90), to: end(90), radius: HALF_HEIGHT } }
}

function placeChoices({ text, at }: PlaceName, projection: Projection): Label[] {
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

function streetChoices(name: string, blocks: readonly Capsule[], projection: Projection): Label[] {
  const width = textWidth(name, LABEL_FONT_SIZE)
  const choices: { label: Label; cost: number }[] = []
  for (const block of blocks) {
    const length = distance(block.from, block.to)
    const tilt = readableTilt(block)
    const beside = Math.max(block.radius, LINE_WIDTHS.course / 2) + HALF_HEIGHT + 2
    for (let along = width / 2; along <= length - width / 2; along += SLIDE_STEP) {
      const middle = partWay(block.from, block.to, along / length)
      for (const offset of [0, beside, -beside]) {
        const label = labelAt(name, width, stepped(middle, offset, tilt), tilt)
        choices.push({ label, cost: untidiness(label, projection) + (offset ? BESIDE_COST : 0) })
      }
    }
  }
  return choices.sort((a, b) => a.cost - b.cost).map(({ label }) => label)
}

/** The straight pieces of each named street that are in view. */
function blocksByName(streets: readonly Street[], projection: Projection): Map<string, Capsule[]> {
  const blocks = new Map<string, Capsule[]>()
  for (const { name, kind, paths } of streets) {
    if (!name) continue
    const radius = streetWidth(kind, projection.pointsPerMeter) / 2
    const inView = paths
      .flatMap((path) => segmentsOf(projectPath(projection, path), radius))
      .filter((block) => mayShowIn(block, projection))
    if (inView.length > 0) blocks.set(name, [...(blocks.get(name) ?? []), ...inView])
  }
  return blocks
}

function nearestFirst(blocks: Map<string, Capsule[]>, pins: readonly Point[]): string[] {
  return [...blocks]
    .map(([name, pieces]) => ({
      name,
      gap: Math.min(...pieces.flatMap((piece) => pins.map((pin) => distanceTo(piece, pin)))),
    }))
    .sort((a, b) => a.gap - b.gap)
    .map(({ name }) => name)
}

export function placeLabels(
  scene: Scene,
  streets: readonly Street[],
  projection: Projection,
  marks: readonly Capsule[],
): Label[] {
  const blocks = blocksByName(streets, projection)
  const pins = scene.pins.map(({ at }) => project(projection, at))
  const names = scene.streetNames ?? nearestFirst(blocks, pins)
  const taken = [...marks]
  return [
    ...scene.places.map((place) => placeChoices(place, projection)),
    ...names.map((name) => streetChoices(name, blocks.get(name) ?? [], projection)),
  ].flatMap((choices) => {
    const label = choices.find(({ shape }) => fitsIn(shape, projection) && isClear(shape, taken))
    if (label) taken.push(label.shape)
    return label ?? []
  })
}
