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

/** Gives nothing for a runner who was deleted. */
export function usePlan(runnerId: string): RunnerPlan | undefined {
  const { situation, runners } = useSnapshot()
  const runner = runners.find(({ id }) => id === runnerId)
  return runner && planRunner(atlas, situation, runner)
}

export function usePlans(): RunnerPlan[] {
  const { situation, runners } = useSnapshot()
  return runners.map((runner) => planRunner(atlas, situation, runner))
}
