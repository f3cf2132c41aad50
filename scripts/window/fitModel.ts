import type { WindowEnd, WindowModel } from '@/domain/watchWindow'
import { projectionOf } from '@/domain/windowFeatures'
import { seededRandom } from '../lib/random'
import { quantile } from '../subway/collections'
import type { Finisher } from './finishers'
import { quantileRegression } from './quantileRegression'
import { SCENARIOS, trialOf, type Scenario } from './scenarios'

const SEED = 2014
const DECIMALS = 3

/** Drawn for each runner from each scenario, so that no scenario outweighs another by its size. */
const QUESTIONS = 8

interface Recipe {
  scenarios: readonly Scenario[]
  /** The share of runners who reach the start line sooner than this end supposes. */
  delayShare: number
  /** The share of runners who pass before this end, the pause aside. */
  passShare: number
}

const { A, B, C, D } = SCENARIOS

/** A long start delay means a fast pace, so after a sighting it belongs to the early end. */
const RECIPES: Record<keyof WindowModel, Recipe> = {
  early: { scenarios: [A, B, C], delayShare: 0.95, passShare: 0.035 },
  late: { scenarios: [A, B, C], delayShare: 0.05, passShare: 0.905 },
  unseen: { scenarios: [D], delayShare: 0.8, passShare: 0.86 },
}

function fitEnd(finishers: readonly Finisher[], recipe: Recipe): WindowEnd {
  const delays = finishers.map((finisher) => finisher.startDelay)
  const startDelay = quantile(delays, recipe.delayShare)
  const random = seededRandom(SEED)
  const trials = finishers.flatMap((finisher) =>
    recipe.scenarios.flatMap((scenario) =>
      Array.from({ length: QUESTIONS }, () =>
        trialOf(finisher, scenario, random.pick(scenario.questions), random),
      ),
    ),
  )
  const observations = trials.map(({ progress, courseMeters, passedAt }) => {
    const { from, meters, pace, features } = projectionOf(progress, courseMeters, startDelay)
    const evenTime = meters * pace
    // Weighted by time, because a spectator loses minutes and not percentages.
    return { features, outcome: Math.log((passedAt - from) / evenTime), weight: evenTime }
  })
  const weights = quantileRegression(observations, recipe.passShare)
  return { startDelay, weights: weights.map((weight) => Number(weight.toFixed(DECIMALS))) }
}

export function fitModel(finishers: readonly Finisher[]): WindowModel {
  return {
    early: fitEnd(finishers, RECIPES.early),
    late: fitEnd(finishers, RECIPES.late),
    unseen: fitEnd(finishers, RECIPES.unseen),
  }
}
