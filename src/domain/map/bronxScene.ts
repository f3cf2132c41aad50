import type { CoursePath, Spot } from '../atlas'
import { pointAt, sliceCourse } from '../course'
import { arrowsAlong } from './arrows'
import { MANHATTAN_GRID_DEG } from './finishScene'
import type { Scene } from './scene'

/** The course distances between which the two routes differ. */
const CHANGE_METERS = [32_502, 33_189] as const
const SHOWN_METERS = [32_000, 33_900] as const
const ARROW_METERS = 80

export function bronxScene(before: CoursePath, after: CoursePath, spot: Spot): Scene {
  const oldRoute = sliceCourse(before, ...CHANGE_METERS)
  return {
    baseMapId: 'bronx-change',
    description:
      `Map of the Bronx change. From ${after.year}, runners stay on Alexander Avenue to East 141st Street and come back down Third Avenue. ` +
      `Up to ${before.year}, they turned onto East 138th Street and looped along Morris Avenue, East 140th Street and Rider Avenue. ` +
      `Spot ${spot.order}, ${spot.corner}, is on both routes.`,
    framing: {
      upDeg: MANHATTAN_GRID_DEG,
      focus: [...oldRoute, ...sliceCourse(after, ...CHANGE_METERS)],
      margin: { x: 40, y: 40 },
      heights: [240, 320],
    },
    areas: [],
    lines: [
      { kind: 'oldCourse', path: oldRoute },
      { kind: 'course', path: sliceCourse(after, ...SHOWN_METERS) },
    ],
    arrows: arrowsAlong(after, SHOWN_METERS, ARROW_METERS),
    pins: [{ kind: 'numbered', at: spot, text: String(spot.order) }],
    places: [],
    legend: [
      { line: 'distantCourse', text: `From ${after.year}` },
      { line: 'oldCourse', text: `Up to ${before.year}` },
    ],
    streetNames: [
      { text: 'E 138th St', at: pointAt(before, 32_600) },
      { text: 'E 141st St', at: pointAt(after, 32_780) },
      { text: 'E 140th St', at: pointAt(before, 32_950) },
      { text: 'Alexander Ave', at: pointAt(after, 32_630) },
      { text: 'Morris Ave', at: pointAt(before, 32_850) },
      { text: 'Third Ave', at: pointAt(after, 32_930) },
      { text: 'Rider Ave', at: pointAt(before, 33_060) },
    ],
  }
}
