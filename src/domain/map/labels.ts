// Names places and streets, most important first. A name with no free room is left out.
import { CLEARANCE, placeChoices, streetChoices, type Label, type WantedName } from './labelChoices'
import type { Marks } from './marks'
import { streetWidth } from './metrics'
import { projectPath, type Projection } from './projection'
import type { Scene, Street } from './scene'
import {
  distanceTo,
  fitsIn,
  isClear,
  mayShowIn,
  segmentsOf,
  type Capsule,
  type Point,
} from './shapes'

/** More names than this crowd out the ones that a walker needs. */
const MOST_STREETS = 7
const ROOM_AROUND_CALLOUTS = 10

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

function namesAlong(walk: readonly Point[], blocks: Map<string, Capsule[]>): WantedName[] {
  return [...blocks]
    .map(([text, pieces]) => ({
      text,
      gap: Math.min(...pieces.flatMap((piece) => walk.map((turn) => distanceTo(piece, turn)))),
    }))
    .sort((a, b) => a.gap - b.gap)
    .slice(0, MOST_STREETS)
}

export function placeLabels(
  scene: Scene,
  streets: readonly Street[],
  projection: Projection,
  marks: Marks,
): Label[] {
  const labels: Label[] = []
  const taken = [...marks.taken]
  function place(choices: readonly Label[], bestAvoided: readonly Capsule[]): void {
    const isFree = ({ shape }: Label): boolean =>
      fitsIn(shape, projection) && isClear({ ...shape, radius: shape.radius + CLEARANCE }, taken)
    const label =
      choices.find((choice) => isFree(choice) && isClear(choice.shape, bestAvoided)) ??
      choices.find(isFree)
    if (!label) return
    labels.push(label)
    taken.push(label.shape)
  }

  for (const name of scene.places) place(placeChoices(name, projection), [])

  const blocks = blocksByName(streets, projection)
  const nearCallouts = marks.pins.flatMap(({ callout }) =>
    callout ? { ...callout.shape, radius: callout.shape.radius + ROOM_AROUND_CALLOUTS } : [],
  )
  const walk = scene.lines.flatMap(({ kind, path }) => (kind === 'walk' ? path : []))
  for (const name of scene.streetNames ?? namesAlong(projectPath(projection, walk), blocks)) {
    const otherStreets = [...blocks].flatMap(([text, pieces]) => (text === name.text ? [] : pieces))
    place(
      streetChoices(name, blocks.get(name.text) ?? [], projection),
      name.at ? [] : [...nearCallouts, ...otherStreets],
    )
  }
  return labels
}
