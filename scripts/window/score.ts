import { passRange, type PassRange, type Progress } from '@/domain/pace'
import { MINUTE } from '@/domain/time'
import { watchWindow, type WatchWindow, type WindowModel } from '@/domain/watchWindow'
import { seededRandom } from '../lib/random'
import { mean } from '../subway/collections'
import type { Finisher } from './finishers'
import { trialOf, type Scenario } from './scenarios'

const SEED = 2021

/** A way to say when a runner will pass. */
type Rule = (progress: Progress, courseMeters: number, range: PassRange) => WatchWindow

export const rangeRule: Rule = (_progress, _courseMeters, { earliest, latest }) => ({
  watchFrom: earliest,
  watchUntil: latest,
})

export function windowRule(model: WindowModel): Rule {
  return (...question) => watchWindow(model, ...question)
}

/** Shares of all trials, and the window's mean width. */
interface Score {
  inside: number
  before: number
  after: number
  widthMinutes: number
  /** Of `inside`. It counts runners, because one runner's trials rise and fall together. */
  standardError: number
}

const meanBy = <T>(items: readonly T[], value: (item: T) => number | boolean): number =>
  mean(items.map((item) => Number(value(item))))

/** Asks a rule every question of a scenario about every runner. */
export function score(rule: Rule, scenario: Scenario, finishers: readonly Finisher[]): Score {
  const random = seededRandom(SEED)
  const runners = finishers.map((finisher) => {
    const answers = scenario.questions.map((question) => {
      const { progress, courseMeters, passedAt } = trialOf(finisher, scenario, question, random)
      return { passedAt, ...rule(progress, courseMeters, passRange(progress, courseMeters)) }
    })
    return {
      before: meanBy(answers, ({ passedAt, watchFrom }) => passedAt < watchFrom),
      after: meanBy(answers, ({ passedAt, watchUntil }) => passedAt > watchUntil),
      width: meanBy(answers, ({ watchFrom, watchUntil }) => watchUntil - watchFrom),
    }
  })
  const outside = meanBy(runners, ({ before, after }) => before + after)
  const variance = meanBy(runners, ({ before, after }) => (before + after - outside) ** 2)
  return {
    inside: 1 - outside,
    before: meanBy(runners, ({ before }) => before),
    after: meanBy(runners, ({ after }) => after),
    widthMinutes: meanBy(runners, ({ width }) => width) / MINUTE,
    standardError: Math.sqrt(variance / runners.length),
  }
}
