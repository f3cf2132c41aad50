import { present } from '@/utils/lists'
import type { Spot } from '../atlas'
import { pointAt } from '../course'
import type { Curb } from './curbs'
import { turnedMeters } from './projection'
import type { Pin } from './scene'
import { angleBetween, stepped } from './shapes'

/** A walk this short gets a close-up of its corner, reaching this far up and down the map. */
export const CLOSE_UP_METERS = 52

export function isCloseUp(spot: Spot): boolean {
  return spot.walkMeters < CLOSE_UP_METERS
}

function towardCurb(spot: Spot, { runnerSide }: Curb['side']): number {
  return spot.runnerBearingDeg + (runnerSide === 'right' ? 90 : -90)
}

/** The two callouts lean away from the course, and away from each other. */
export function curbPins(spot: Spot, curb: Curb, routes: readonly string[], upDeg: number): Pin[] {
  const { side, stand, title, walk } = curb
  const exit = present(walk[0], 'station exit')
  const asideDeg = towardCurb(spot, side)
  const isExitAhead = turnedMeters(stand, exit, spot.runnerBearingDeg).y < 0
  const exitDeg = spot.runnerBearingDeg + (isExitAhead ? 0 : 180)
  const leaning = (alongDeg: number): number => {
    const zero = { x: 0, y: 0 }
    const lean = stepped(stepped(zero, 1, asideDeg), 1, alongDeg)
    return Math.round(angleBetween(zero, lean) - upDeg)
  }
  const standDeg = leaning(isCloseUp(spot) ? exitDeg + 180 : upDeg)
  const isExitBelow = turnedMeters(walk[1] ?? stand, exit, upDeg).y > 0
  const stationDeg = isCloseUp(spot) ? leaning(exitDeg) : isExitBelow ? 180 : 0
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
      callout: { text: 'Exit', tone: 'plain', routes, sideDeg: stationDeg },
    },
  ]
}

/** Says what the line is, where runners come into view. Only a close-up has room across the street. */
export function approachPin(spot: Spot, { roadway, side }: Curb, upDeg: number): Pin {
  const before = isCloseUp(spot) ? CLOSE_UP_METERS * 0.7 : spot.walkMeters / 4.5
  const sideDeg = towardCurb(spot, side) - upDeg + (isCloseUp(spot) ? 180 : 0)
  return {
    kind: 'approach',
    at: pointAt(roadway, spot.courseMeters - before),
    callout: { text: 'Runners', tone: 'course', sideDeg },
  }
}
