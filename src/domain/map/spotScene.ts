import type { CoursePath, Spot, Station } from '../atlas'
import { sliceCourse } from '../course'
import { whereToLook } from '../directions/sideWords'
import { movedBy, type LatLng } from '../geo'
import { RACE_METERS } from '../pace'
import type { BibColor } from '../records'
import { arrowsAlong } from './arrows'
import { curbsAt, type Curb } from './curbs'
import {
  finishPin,
  MANHATTAN_GRID_DEG,
  VIEWING_LEGEND,
  viewingAreas,
  type FinishArea,
} from './finishScene'
import type { Framing, Line, Scene } from './scene'
import { approachPin, CLOSE_UP_METERS, curbPins, isCloseUp } from './spotPins'

interface SpotFacts {
  spot: Spot
  course: CoursePath
  bibColor: BibColor | null
  station: Pick<Station, 'name' | 'routes'>
  /** On Fourth Avenue, the stairs on the side that orange bibs take. */
  westExit: LatLng | undefined
  finishArea: FinishArea
}

const COURSE_REACH_METERS = 1200
const CLOSE_UP_ARROW_METERS = 20
const ARROWS_PER_WALK_LENGTH = 5

function frame(spot: Spot, curbs: readonly Curb[]): Framing {
  // The quarter turn of the street grid that is nearest to north, so that west stays on the left.
  const upDeg = spot.runnerBearingDeg - 90 * Math.round(spot.runnerBearingDeg / 90)
  const heights = [244, 300] as const
  if (!isCloseUp(spot)) {
    return { upDeg, heights, focus: [spot, ...spot.walkPath], margin: { x: 42, y: 48 } }
  }
  const focus = curbs.flatMap(({ stand }) =>
    [upDeg, upDeg + 180].map((bearing) => movedBy(stand, CLOSE_UP_METERS, bearing)),
  )
  return { upDeg, heights, focus, margin: { x: 0, y: 0 } }
}

function describe({ spot, station }: SpotFacts, curbs: readonly Curb[]): string {
  const sides = curbs.map(({ side, title }) => {
    const lead = curbs.length > 1 ? `${title}: stand` : 'Stand'
    return `${lead} on the ${side.compass} side, the runner's ${side.runnerSide}.`
  })
  return [
    `Map of ${spot.corner}. ${whereToLook(spot)}`,
    ...sides,
    `A dotted line marks the walk from ${station.name} station.`,
  ].join(' ')
}

function withFinish(scene: Scene, { course, finishArea }: SpotFacts): Scene {
  return {
    ...scene,
    description: `${scene.description} It ends in the free viewing area, before the grandstands and the finish line.`,
    framing: {
      ...scene.framing,
      upDeg: MANHATTAN_GRID_DEG,
      margin: { x: 36, y: 38 },
      heights: [336, 380],
    },
    areas: viewingAreas(finishArea, course),
    pins: [...scene.pins, finishPin(course, -90)],
    streetNames: finishArea.walkStreetNames,
    legend: VIEWING_LEGEND,
  }
}

export function spotScene(facts: SpotFacts): Scene {
  const { spot, course, bibColor, westExit } = facts
  const curbs = curbsAt(spot, course, bibColor, westExit)
  const framing = frame(spot, curbs)
  const stretch = [
    spot.courseMeters - COURSE_REACH_METERS,
    spot.courseMeters + COURSE_REACH_METERS,
  ] as const
  const arrowMeters = Math.max(CLOSE_UP_ARROW_METERS, spot.walkMeters / ARROWS_PER_WALK_LENGTH)
  const scene: Scene = {
    baseMapId: spot.id,
    description: describe(facts, curbs),
    framing,
    areas: [],
    lines: curbs.flatMap(({ walk, roadway }): Line[] => [
      { kind: 'walk', path: walk },
      { kind: 'course', path: sliceCourse(roadway, ...stretch) },
    ]),
    arrows: curbs.flatMap(({ roadway }) => arrowsAlong(roadway, stretch, arrowMeters)),
    pins: curbs.flatMap((curb) => curbPins(spot, curb, facts.station.routes, framing.upDeg)),
    places: [],
  }
  if (spot.courseMeters === RACE_METERS) return withFinish(scene, facts)
  const [curb, secondCurb] = curbs
  return curb && !secondCurb
    ? { ...scene, pins: [...scene.pins, approachPin(spot, curb, framing.upDeg)] }
    : scene
}
