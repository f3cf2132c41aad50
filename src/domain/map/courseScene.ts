import type { CoursePath, Spot } from '../atlas'
import { pointAt } from '../course'
import { RACE_METERS } from '../pace'
import { finishPin } from './finishScene'
import type { Pin, PlaceName, Scene } from './scene'

/** Lays the course on its side, with the start on the left. */
const SIDEWAYS_DEG = -64

/** The course only touches the Bronx, so the view reaches a little farther to fit its name. */
const BRONX = { lat: 40.814, lng: -73.902 }

const BOROUGHS: readonly PlaceName[] = [
  { text: 'Brooklyn', at: { lat: 40.632, lng: -73.957 } },
  { text: 'Queens', at: { lat: 40.74, lng: -73.905 } },
  { text: 'Manhattan', at: { lat: 40.733, lng: -73.992 } },
  { text: 'Bronx', at: BRONX },
]

export function courseScene(course: CoursePath, spots: readonly Spot[]): Scene {
  return {
    baseMapId: 'whole-course',
    description: `Map of the course and its ${spots.length} spots, from Staten Island through Brooklyn, Queens, Manhattan and the Bronx to Central Park.`,
    framing: {
      upDeg: SIDEWAYS_DEG,
      focus: [...course.points, BRONX],
      margin: { x: 24, y: 20 },
      heights: [156, 260],
    },
    areas: [],
    lines: [{ kind: 'distantCourse', path: course.points }],
    arrows: [],
    pins: [
      finishPin(course, 0),
      {
        kind: 'start',
        at: pointAt(course, 0),
        callout: { text: 'Start', tone: 'plain', sideDeg: 0 },
      },
      ...spots
        .filter(({ courseMeters }) => courseMeters < RACE_METERS)
        .map((at): Pin => ({ kind: 'spot', at })),
    ],
    places: BOROUGHS,
  }
}

/** A runner's pin in words, by the spots, which need no unit of distance. */
export function describePosition(name: string, meters: number, spots: readonly Spot[]): string {
  if (meters <= 0) return `${name} is at the start.`
  const next = spots.find(({ courseMeters }) => courseMeters > meters)
  return next ? `${name}'s next spot should be ${next.name}.` : `${name} should have finished.`
}
