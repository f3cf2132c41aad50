import { atlas } from '@/data/atlas'
import { planRunner, type RunnerPlan } from '@/domain/plan'
import type { Runner } from '@/domain/records'
import type { Situation } from '@/domain/situation'
import { useSnapshot } from './useSnapshot'

export function useRunners(): readonly Runner[] {
  return useSnapshot().runners
}

export function useSituation(): Situation {
  return useSnapshot().situation
}

/** Plans a runner when asked, so that a long list pays only for the rows that it draws. */
export function usePlanner(): (runner: Runner) => RunnerPlan {
  const situation = useSituation()
  return (runner) => planRunner(atlas, situation, runner)
}

/** Gives nothing for a runner who was deleted. */
export function usePlan(runnerId: string): RunnerPlan | undefined {
  const planOf = usePlanner()
  const runner = useRunners().find(({ id }) => id === runnerId)
  return runner && planOf(runner)
}
