import { useIsFocused } from '@react-navigation/native'
import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query'
import { useDeferredValue } from 'react'
import { atlas } from '@/data/atlas'
import { planDay, type BestPlan } from '@/domain/dayPlan/bestPlan'
import { dayOf } from '@/domain/dayPlan/day'
import type { DayChoices, Runner } from '@/domain/records'
import type { Situation } from '@/domain/situation'
import { floorMinute, isRaceDay, nextRaceYear } from '@/domain/time'
import { runInSlices } from '@/utils/work'
import { useSettledChoices } from './useDayChoices'
import { useSituation } from './usePlan'

interface BestPlanState {
  /** Nothing until the first search ends. */
  best: BestPlan | undefined
  /** False while `best` answers choices or sightings that have since changed. */
  isCurrent: boolean
}

/** Lays the day out as part of the work, and so not in the tap that asked for it. */
function* search(
  situation: Situation,
  runners: readonly Runner[],
  choices: DayChoices,
): Generator<void, BestPlan> {
  return yield* planDay(dayOf(atlas, situation, runners), choices)
}

/** Searches between frames, and only while the calling screen is in view. */
export function useBestPlan(isWanted = true): BestPlanState {
  const situation = useSituation()
  const { choices, planned } = useSettledChoices()
  const isFocused = useIsFocused()
  const { now, origin, heading, sightings, misses, settings } = situation
  const place = origin.kind === 'known' ? origin.place : null
  const question = hashKey([planned, choices, place, heading?.leftAt, sightings, misses, settings])
  // Until race day, the clock changes nothing.
  const minute = isRaceDay(nextRaceYear(now), now) ? floorMinute(now) : null

  const { data } = useQuery({
    queryKey: ['day plan', question, minute],
    queryFn: async ({ signal }) => ({
      question,
      best: await runInSlices(search(situation, planned, choices), signal),
    }),
    enabled: isWanted && isFocused && place !== null && planned.length > 0,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
    retry: false,
    throwOnError: true,
  })
  const answer = useDeferredValue(data)
  return { best: answer?.best, isCurrent: answer?.question === question }
}
