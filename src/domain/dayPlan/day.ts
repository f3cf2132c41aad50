// What is left of race day: each chance to see a runner at a spot.
import type { Atlas, Spot } from '../atlas'
import { runnerProgress } from '../forecast'
import type { Target } from '../hero'
import type { Progress } from '../pace'
import type { Runner } from '../records'
import { standingSide } from '../sides'
import type { Situation } from '../situation'
import { isMove, planSpots } from '../spotPlan'

/** One runner at one spot that they have yet to pass. Its journey is from the present origin. */
export interface Chance extends Target {
  runner: Runner
  progress: Progress
}

export interface Day {
  atlas: Atlas
  situation: Situation
  runners: readonly Runner[]
  /** In order of time. There are none without an origin. */
  chances: readonly Chance[]
  /** Whom the spectator has seen so far. An official split is not a sighting of their own. */
  seen: readonly { runner: Runner; spot: Spot }[]
}

export function dayOf(atlas: Atlas, situation: Situation, runners: readonly Runner[]): Day {
  const everything = runners.flatMap((runner) => {
    const progress = runnerProgress(atlas, runner, situation.sightings)
    return planSpots(atlas, situation, runner, progress).map((plan) => ({
      ...plan,
      runner,
      progress,
    }))
  })
  const dueAt = situation.heading?.dueAt ?? 0
  const chances = everything
    .filter(
      (plan): plan is Chance => isMove(plan) && plan.state !== 'seen' && plan.state !== 'passed',
    )
    // Heading to a spot does not hold a runner who will be gone before the trip is over.
    .filter(({ presence, passing }) => presence !== 'heading' || dueAt <= passing.watchUntil)
    .sort((a, b) => a.passing.center - b.passing.center)
  const seen = everything.filter(({ state }) => state === 'seen')
  return { atlas, situation, runners, chances, seen }
}

export function isStandingAt({ situation: { origin } }: Day, spot: Spot): boolean {
  return origin.kind === 'known' && origin.spot === spot
}

export function hasCheeredAt({ seen }: Day, spot: Spot): boolean {
  return seen.some((sighting) => sighting.spot === spot)
}

export function isFinish({ atlas }: Day, spot: Spot | undefined): boolean {
  return spot === atlas.spots.at(-1)
}

export const SIDES = ['left', 'right'] as const

/** Fourth Avenue is divided, so one stop cannot serve an orange bib and a blue or pink one. */
export function isSeenFrom({ spot, runner }: Chance, runnerSide: Spot['standRunnerSide']): boolean {
  const side = standingSide(spot, runner.bibColor)
  return side.kind === 'either' || side.runnerSide === runnerSide
}
