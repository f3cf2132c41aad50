import type { CoursePath } from '../atlas'
import { pointAt, sliceCourse } from '../course'
import { movedBy, type LatLng } from '../geo'
import { RACE_METERS } from '../pace'
import type { Area, LegendEntry, Path, Pin, PlaceName, Scene } from './scene'

/** Uptown, clockwise from true north. Mott Haven's streets follow the same grid. */
export const MANHATTAN_GRID_DEG = 29

export interface FinishArea {
  /** The race whose layout this is. */
  year: number
  description: string
  /** Stretches of the course, as meters before the line. */
  freeViewing: readonly [number, number]
  grandstands: readonly [number, number]
  freeEntrance: LatLng
  walkOff: Path
  runnerExits: Path
  runnersOnly: Path
  reunion: Path
  places: readonly PlaceName[]
  /** For the finish spot's map, which shows only the walk from the station. */
  walkStreetNames: readonly PlaceName[]
  streetNames: readonly PlaceName[]
}

/** Drawn wide enough to see on either side of the line, not to scale. */
const VIEWING_HALF_WIDTH_METERS = 44
const APPROACH_METERS = 4000

export const VIEWING_LEGEND: readonly LegendEntry[] = [
  { area: 'freeViewing', text: 'Free viewing' },
  { area: 'grandstands', text: 'Grandstands' },
]

export function viewingAreas(area: FinishArea, course: CoursePath): Area[] {
  return (['freeViewing', 'grandstands'] as const).map((kind) => {
    const [from, to] = area[kind]
    const stretch = sliceCourse(course, RACE_METERS - from, RACE_METERS - to)
    const edge = (turnDeg: number): LatLng[] =>
      stretch.map((at) => movedBy(at, VIEWING_HALF_WIDTH_METERS, MANHATTAN_GRID_DEG + turnDeg))
    return { kind, outline: [...edge(-90), ...edge(90).reverse()] }
  })
}

export function finishPin(course: CoursePath, sideDeg: number): Pin {
  return {
    kind: 'finish',
    at: pointAt(course, RACE_METERS),
    callout: { text: 'Finish', tone: 'plain', sideDeg },
  }
}

export function finishScene(area: FinishArea, course: CoursePath): Scene {
  const viewing = viewingAreas(area, course)
  const areas: Area[] = [
    { kind: 'runnersOnly', outline: area.runnersOnly },
    { kind: 'reunion', outline: area.reunion },
    ...viewing,
  ]
  const middleExit = Math.floor(area.runnerExits.length / 2)
  return {
    baseMapId: 'finish-area',
    description: area.description,
    framing: {
      upDeg: MANHATTAN_GRID_DEG,
      focus: [...areas.flatMap(({ outline }) => outline), ...area.places.map(({ at }) => at)],
      margin: { x: 24, y: 30 },
      heights: [496, 540],
    },
    areas,
    lines: [
      { kind: 'walkOff', path: area.walkOff },
      {
        kind: 'distantCourse',
        path: sliceCourse(course, RACE_METERS - APPROACH_METERS, RACE_METERS),
      },
    ],
    arrows: [],
    pins: [
      finishPin(course, 90),
      {
        kind: 'gate',
        at: area.freeEntrance,
        callout: { text: 'Free entry', tone: 'strong', sideDeg: 200 },
      },
      ...area.runnerExits.map((at, index): Pin => ({
        kind: 'gate',
        at,
        callout:
          index === middleExit ? { text: 'Runner exits', tone: 'plain', sideDeg: -90 } : undefined,
      })),
    ],
    places: area.places,
    streetNames: area.streetNames,
    note: `The ${area.year} layout. Outlines are approximate.`,
    legend: [
      { line: 'distantCourse', text: 'Course' },
      { line: 'walkOff', text: 'Walk-off' },
      ...VIEWING_LEGEND,
      { area: 'runnersOnly', text: 'Runners only' },
      { area: 'reunion', text: 'Reunion area' },
    ],
  }
}
