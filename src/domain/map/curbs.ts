import type { CoursePath, Spot } from '../atlas'
import { pointAt } from '../course'
import { movedBy, type LatLng } from '../geo'
import type { BibColor } from '../records'
import { standingSide, standPoint, type Side } from '../sides'
import { turnedMeters } from './projection'
import type { Path } from './scene'

/** One place to watch from: the walk to it, and the line that runners take past it. */
export interface Curb {
  side: Side
  title: string
  stand: LatLng
  walk: Path
  roadway: CoursePath
}

/** Fourth Avenue is straight for this far either way from each of its spots. */
const STRAIGHT_METERS = 130
/** Where each roadway lies, as a share of the way from the west curb to the east. */
const WEST_ROADWAY = 0.3
const EAST_ROADWAY = 0.7

/** The curbs to show: one, or both sides of Fourth Avenue when the bib's color is unknown. */
export function curbsAt(
  spot: Spot,
  course: CoursePath,
  bibColor: BibColor | null,
  westExit: LatLng | undefined,
): Curb[] {
  const usualStand = standPoint(spot, null)
  const eastDeg = spot.runnerBearingDeg + 90
  const metersEast = (place: LatLng): number => turnedMeters(spot, place, spot.runnerBearingDeg).x

  function curb(side: Side, title: string): Curb {
    const usual = { side, title, stand: usualStand, walk: spot.walkPath, roadway: course }
    if (!westExit) return usual

    // The avenue's width varies, and the stairs show where its west sidewalk is.
    const west = metersEast(westExit)
    const isWest = side.compass === 'west'
    const across = west + (metersEast(usualStand) - west) * (isWest ? WEST_ROADWAY : EAST_ROADWAY)
    const points = [-STRAIGHT_METERS, STRAIGHT_METERS].map((along) => {
      const point = pointAt(course, spot.courseMeters + along)
      return { ...point, ...movedBy(point, across - metersEast(point), eastDeg) }
    })
    const roadway = { ...course, points }
    const stand = movedBy(spot, west, eastDeg)
    return isWest ? { ...usual, roadway, stand, walk: [westExit, stand] } : { ...usual, roadway }
  }

  const side = standingSide(spot, bibColor)
  return side.kind === 'known'
    ? [curb(side, 'Stand here')]
    : [curb(side.others, 'Blue or pink'), curb(side.orange, 'Orange bib')]
}
