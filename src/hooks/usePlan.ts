import { useMemo } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { atlas } from '@/data/atlas'
import { planRunner, type RunnerPlan } from '@/domain/plan'
import type { Runner } from '@/domain/records'
import { situationOf, type Situation } from '@/domain/situation'
import { useDeviceStore } from '@/stores/deviceStore'
import { useData } from '@/stores/userDataStore'
import { useNow } from './useClock'

export function useRunners(): readonly Runner[] {
  return useData(({ runners }) => runners)
}

function useRunner(runnerId: string | undefined): Runner | undefined {
  return useData(({ runners }) => runners.find(({ id }) => id === runnerId))
}

export function useSituation(): Situation {
  const now = useNow()
  const status = useDeviceStore(({ locationStatus }) => locationStatus)
  const data = useData(
    useShallow(({ sightings, stops, misses, settings, whereabouts }) => ({
      sightings,
      stops,
      misses,
      settings,
      whereabouts,
    })),
  )
  return useMemo(() => situationOf(atlas, data, now, status), [data, now, status])
}

/** Gives nothing for a runner who was deleted. */
export function usePlan(runnerId: string): RunnerPlan | undefined {
  const situation = useSituation()
  const runner = useRunner(runnerId)
  return useMemo(() => runner && planRunner(atlas, situation, runner), [situation, runner])
}

export function usePlans(): RunnerPlan[] {
  const situation = useSituation()
  const runners = useRunners()
  return useMemo(
    () => runners.map((runner) => planRunner(atlas, situation, runner)),
    [situation, runners],
  )
}
