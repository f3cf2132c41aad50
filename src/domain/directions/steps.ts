// A trip as the steps that a first-time rider follows.
import { present } from '@/utils/lists'
import type { Atlas, Instruction, RideLeg, Spot, Station } from '../atlas'
import { formatCount, formatList, formatMinutes, type Format } from '../format'
import type { Move } from '../journey'
import type { Origin } from '../origin'
import type { BibColor } from '../records'
import { standPoint } from '../sides'
import { nextRaceYear } from '../time'
import { exitWords, whereToStand } from './sideWords'
import { walkWords, type Walk } from './walkWords'

export type Step = Instruction &
  (
    | { kind: 'walk' | 'enter' | 'change' | 'exit' | 'screening' | 'stand' }
    | { kind: 'ride'; routes: readonly string[] }
  )

type WalkStep = (walk: Walk) => Step

/** The trains of a move. A walk has none. */
export function legsOf(atlas: Atlas, { spot, journey }: Move): readonly RideLeg[] {
  return journey.trip.kind === 'subway'
    ? atlas.rideLegs(journey.origin.station.id, spot.stationId)
    : []
}

/** "Uptown 6 train" or "N or R train toward Manhattan". */
function trainName({ routes, heading }: RideLeg): string {
  const train = `${formatList(routes, 'or')} train`
  return /^(Up|Down)town/.test(heading) ? `${heading} ${train}` : `${train} toward ${heading}`
}

/** Reads after "Take the". Null when the move needs no train. */
export function firstTrain(atlas: Atlas, move: Move): string | null {
  const [leg] = legsOf(atlas, move)
  return leg ? trainName(leg) : null
}

function rideStep(leg: RideLeg): Step {
  const detail = `Ride ${formatCount(leg.stops, 'stop')}. Its sign says ${formatList(leg.destinations, 'or')}.`
  return { kind: 'ride', routes: leg.routes, title: trainName(leg), detail }
}

/** The parts of one complex often go by different names. */
function signsTo(from: Station, to: Station, routes: readonly string[]): string {
  const renamed = from.name === to.name ? '' : `, where the station is called ${to.name}`
  return `the signs to the ${formatList(routes, 'or')}${renamed}.`
}

function changeSteps(from: Station, to: Station, leg: RideLeg, walk: WalkStep): Step[] {
  const title = `Change at ${from.name}`
  if (from.complexId === to.complexId) {
    const detail = `Stay inside, and follow ${signsTo(from, to, leg.routes)}`
    return [{ kind: 'change', title, detail }]
  }
  const detail = 'This change is by the street. Tap in again with the same card or phone.'
  return [
    { kind: 'change', title, detail },
    walk({ from, to, name: `${to.name} station`, land: from.borough }),
  ]
}

function walkToStation({ point, land, spot }: Origin, station: Station, walk: WalkStep): Step {
  const to = spot?.stationId === station.id ? (spot.walkPath[0] ?? station) : station
  return walk({ from: point, to, name: `${station.name} station`, land })
}

/** From the origin to the platform of the first train. */
function boardingSteps(origin: Origin, boarding: Station, leg: RideLeg, walk: WalkStep): Step[] {
  const { station, place, spot } = origin
  const entered = station.complexId === boarding.complexId ? station : boarding
  const signs = `Follow ${signsTo(entered, boarding, leg.routes)}`
  const isAtTheStairs = place.kind === 'station' || spot?.walkSteps.length === 0
  if (isAtTheStairs && entered === station) {
    return [{ kind: 'enter', title: `Start at ${station.name} station`, detail: signs }]
  }
  const step = walkToStation(origin, entered, walk)
  return [{ ...step, detail: `${step.detail} ${signs}` }]
}

function curbSteps(spot: Spot, bibColor: BibColor | null): Step[] {
  const stand: Step = { kind: 'stand', ...whereToStand(spot, bibColor) }
  if (!spot.gate) return [stand]
  const detail = `Enter at ${spot.gate}, or where staff send you. Allow ${formatMinutes(spot.screeningMinutes)}.`
  return [{ kind: 'screening', title: 'Go through security', detail }, stand]
}

function stepsFromExit(spot: Spot, bibColor: BibColor | null, title: string, lead: string): Step[] {
  return [
    { kind: 'exit', title, detail: `${lead} ${exitWords(spot, bibColor)}` },
    ...spot.walkSteps.map((step): Step => ({ kind: 'walk', ...step })),
    ...curbSteps(spot, bibColor),
  ]
}

/** The way from the spot's own station, or from another `platform` of it. It needs no origin. */
export function stepsFromStation(
  station: Station,
  spot: Spot,
  bibColor: BibColor | null,
  platform = station,
  title = `From ${platform.name} station`,
): Step[] {
  const passage =
    platform.name === station.name ? '' : `Follow ${signsTo(platform, station, station.routes)} `
  return stepsFromExit(spot, bibColor, title, `${passage}Exit at`)
}

/** Every step from a move's origin to the curb. */
export function stepsOf(
  atlas: Atlas,
  move: Move,
  bibColor: BibColor | null,
  format: Format,
): Step[] {
  const { spot, passing } = move
  const { origin, trip } = move.journey
  const course = atlas.course(nextRaceYear(passing.earliest))
  const walk: WalkStep = (way) => ({ kind: 'walk', ...walkWords(way, course, format) })
  const stationOf = (id: string): Station => present(atlas.station(id), `station ${id}`)
  const goal = stationOf(spot.stationId)
  const legs = legsOf(atlas, move)

  const isInStation = origin.place.kind === 'station' && origin.station.complexId === goal.complexId
  if (isInStation) return stepsFromStation(goal, spot, bibColor, origin.station)
  if (trip.kind === 'none') return curbSteps(spot, bibColor)
  if (trip.kind === 'walk') {
    const from = origin.spot ? standPoint(origin.spot, bibColor) : origin.point
    const to = standPoint(spot, bibColor)
    const name = spot.gate ?? spot.corner
    return [walk({ from, to, name, land: origin.land }), ...curbSteps(spot, bibColor)]
  }
  if (legs.length === 0) {
    // Where the station lies under the course, its passages lead to the right side.
    const lead = spot.walkSteps.length > 0 ? 'Go on from the stairs at' : 'Go through, and exit at'
    return [
      walkToStation(origin, goal, walk),
      ...stepsFromExit(spot, bibColor, 'No train needed', lead),
    ]
  }

  const steps: Step[] = []
  let reached = origin.station
  for (const leg of legs) {
    const boarding = stationOf(leg.fromStationId)
    const toPlatform =
      leg === legs[0]
        ? boardingSteps(origin, boarding, leg, walk)
        : changeSteps(reached, boarding, leg, walk)
    steps.push(...toPlatform, rideStep(leg))
    reached = stationOf(leg.toStationId)
  }
  return [
    ...steps,
    ...stepsFromStation(goal, spot, bibColor, reached, `Get off at ${reached.name}`),
  ]
}
