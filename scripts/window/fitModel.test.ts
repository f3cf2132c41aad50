import { describe, expect, it } from 'vitest'
import { RACE_METERS } from '@/domain/pace'
import { MINUTE } from '@/domain/time'
import { seededRandom } from '../lib/random'
import type { Finisher } from './finishers'
import { fitModel } from './fitModel'
import { SCENARIOS } from './scenarios'
import { rangeRule, score, windowRule } from './score'

/** Made-up runners who slow down steadily, ending up to `mostPercent` behind an even pace. */
function madeUpField(seed: number, mostPercent: number): Finisher[] {
  const random = seededRandom(seed)
  return Array.from({ length: 300 }, () => {
    const startDelay = random.between(0, 6 * MINUTE)
    const pace = random.between(280, 480)
    const slowdown = random.between(0, mostPercent) / 100
    const mats = [0, 10_000, 20_000, 30_000, RACE_METERS].map((courseMeters) => ({
      courseMeters,
      seenAt: startDelay + courseMeters * pace * (1 + slowdown * (courseMeters / RACE_METERS) ** 2),
    }))
    return { startDelay, mats }
  })
}

describe('fitting the window', () => {
  const model = fitModel(madeUpField(1, 25))

  it.each(['A', 'B', 'C', 'D'] as const)('holds other runners of the same kind in %s', (name) => {
    const others = madeUpField(2, 25)
    expect(score(windowRule(model), SCENARIOS[name], others).inside).toBeGreaterThan(0.9)
    expect(score(rangeRule, SCENARIOS[name], others).inside).toBeLessThan(0.5)
  })

  it('is much narrower for a field that holds its pace', () => {
    const steady = madeUpField(1, 3)
    const fitted = score(windowRule(fitModel(steady)), SCENARIOS.A, steady)
    const borrowed = score(windowRule(model), SCENARIOS.A, steady)
    expect(fitted.widthMinutes).toBeLessThan(borrowed.widthMinutes - 10)
  })

  it('gives the same constants every time', () => {
    expect(fitModel(madeUpField(1, 25))).toEqual(model)
  })
})
