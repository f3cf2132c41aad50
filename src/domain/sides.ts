import type { Spot } from './atlas'
import { movedBy, type LatLng } from './geo'
import type { BibColor } from './records'

/** From the course line, which follows Fourth Avenue's east roadway, to the west curb. */
const ACROSS_THE_AVENUE_METERS = 25

export interface Side {
  compass: Spot['standCompass']
  runnerSide: Spot['standRunnerSide']
}

/** On Fourth Avenue the side follows the bib's color, so without one it can be either. */
export type StandingSide =
  ({ kind: 'known' } & Side) | { kind: 'either'; orange: Side; others: Side }

const ORANGE_SIDE: Side = { compass: 'west', runnerSide: 'left' }

export function standingSide(spot: Spot, bibColor: BibColor | null): StandingSide {
  const usual: Side = { compass: spot.standCompass, runnerSide: spot.standRunnerSide }
  if (!spot.orangeStandSide) return { kind: 'known', ...usual }
  if (!bibColor) return { kind: 'either', orange: ORANGE_SIDE, others: usual }
  return { kind: 'known', ...(bibColor === 'orange' ? ORANGE_SIDE : usual) }
}

/** Where one stands: the end of the walk, or across the avenue for an orange bib. */
export function standPoint(spot: Spot, bibColor: BibColor | null): LatLng {
  return spot.orangeStandSide && bibColor === 'orange'
    ? movedBy(spot, ACROSS_THE_AVENUE_METERS, spot.runnerBearingDeg - 90)
    : (spot.walkPath[spot.walkPath.length - 1] ?? spot)
}
