// What Apple's and Google's maps need in order to show the same view as the drawn map.
import type { PlacedPin } from './marks'
import { PIN_RADII } from './metrics'
import type { Projection } from './projection'
import { disc, type Point } from './shapes'

const EQUATOR_METERS = 40_075_017
/** The width of Google's world at zoom 0. */
const WORLD_POINTS = 256
/** Half of what Apple's camera sees from top to bottom. */
const HALF_VIEW_RADIANS = (15 * Math.PI) / 180

/** The scale as Google takes it (`zoom`) and as Apple does (`altitude`, in meters). */
export function cameraHeight(projection: Projection): { zoom: number; altitude: number } {
  const { center, height, pointsPerMeter } = projection
  const parallelMeters = EQUATOR_METERS * Math.cos((center.lat * Math.PI) / 180)
  return {
    zoom: Math.log2((parallelMeters * pointsPerMeter) / WORLD_POINTS),
    altitude: height / 2 / pointsPerMeter / Math.tan(HALF_VIEW_RADIANS),
  }
}

/** Half the size of a marker that is centered on a pin and holds its callout too. */
export function pinReach({ kind, center, callout }: PlacedPin): Point {
  const { from, to, radius } = callout?.shape ?? disc(center, PIN_RADII[kind])
  const reach = (axis: keyof Point): number => {
    const farthest = Math.max(...[from, to].map((end) => Math.abs(end[axis] - center[axis])))
    return Math.ceil(farthest + radius + 1)
  }
  return { x: reach('x'), y: reach('y') }
}
