import { present } from '@/utils/lists'
import type { CoursePath, Spot, Station } from '../atlas'
import { sliceCourse } from '../course'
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
import { turnedMeters } from './projection'
import type { Framing, Line, Pin, Scene } from './scene'
import { angleBetween, stepped } from './shapes'

export interface SpotFacts {
  spot: Spot
  course: CoursePath
  bibColor: BibColor | null
  station: Pick<Station, 'name' | 'routes'>
  /** On Fourth Avenue, the stairs on the side that orange bibs take. */
  westExit: LatLng | undefined
  finishArea: FinishArea
}

/** A walk this short gets a close-up of its corner, reaching this far up and down the map. */
const CLOSE_UP_METERS = 52
const COURSE_REACH_METERS = 1200
const ARROW_METERS = { closeUp: 24, wide: 100 }

function isCloseUp(spot: Spot): boolean {
  return spot.walkMeters < CLOSE_UP_METERS
}

function frame(spot: Spot, curbs: readonly Curb[]): Framing {
  // The quarter turn of the street grid that is nearest to north, so that west stays on the left.
  const upDeg = spot.runnerBearingDeg - 90 * Math.round(spot.runnerBearingDeg / 90)
  const heights = [224, 300] as const
  if (!isCloseUp(spot)) {
    return { upDeg, heights, focus: [spot, ...spot.walkPath], margin: { x: 42, y: 48 } }
  }
  const focus = curbs.flatMap(({ stand }) =>
    [upDeg, upDeg + 180].map((bearing) => movedBy(stand, CLOSE_UP_METERS, bearing)),
  )
  return { upDeg, heights, focus, margin: { x: 0, y: 0 } }
}

/** The two callouts lean away from the course, and away from each other. */
function curbPins({ spot, station }: SpotFacts, curb: Curb, upDeg: number): Pin[] {
  const { side, stand, title, walk } = curb
  const exit = present(walk[0], 'station exit')
  const asideDeg = spot.runnerBearingDeg + (side.runnerSide === 'right' ? 90 : -90)
  const isExitAhead = turnedMeters(stand, exit, spot.runnerBearingDeg).y < 0
  const exitDeg = spot.runnerBearingDeg + (isExitAhead ? 0 : 180)
  const leaning = (alongDeg: number): number => {
    const zero = { x: 0, y: 0 }
    const lean = stepped(stepped(zero, 1, asideDeg), 1, alongDeg)
    return Math.round(angleBetween(zero, lean) - upDeg)
  }
  const standDeg = leaning(isCloseUp(spot) ? exitDeg + 180 : upDeg)
  const stationDeg = isCloseUp(spot) ? leaning(exitDeg) : 0
  return [
    {
      kind: 'stand',
      at: stand,
      asideDeg,
      callout: { text: title, tone: 'strong', sideDeg: standDeg },
    },
    {
      kind: 'station',
      at: exit,
      asideDeg,
      callout: { text: 'Exit', tone: 'plain', routes: station.routes, sideDeg: stationDeg },
    },
  ]
}

function describe({ spot, station }: SpotFacts, curbs: readonly Curb[]): string {
  const from = ['south', 'west', 'north', 'east'][Math.round(spot.runnerBearingDeg / 90) % 4]
  const sides = curbs.map(({ side, title }) => {
    const lead = curbs.length > 1 ? `${title} bibs: stand` : 'Stand'
    return `${lead} on the ${side.compass} side, the runner’s ${side.runnerSide}.`
  })
  return [
    `Map of ${spot.corner}. Runners come from the ${from}.`,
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
      margin: { x: 36, y: 30 },
      heights: [300, 380],
    },
    areas: viewingAreas(finishArea, course),
    pins: [...scene.pins, finishPin(course, -90)],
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
  const arrowMeters = isCloseUp(spot) ? ARROW_METERS.closeUp : ARROW_METERS.wide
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
    pins: curbs.flatMap((curb) => curbPins(facts, curb, framing.upDeg)),
    places: [],
  }
  return spot.courseMeters === RACE_METERS ? withFinish(scene, facts) : scene
}
