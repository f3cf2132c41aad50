import { useState } from 'react'
import type { BestPlan } from '@/domain/dayPlan/bestPlan'
import type { FollowedPlan } from '@/domain/dayPlan/followedPlan'
import { hasSameStops, type Itinerary } from '@/domain/dayPlan/itinerary'
import type { DayChoices } from '@/domain/records'
import { useBestPlan } from './useBestPlan'
import { useFollowedPlan } from './useFollowedPlan'

export type PlanView = 'followed' | 'best'

interface ShownPlan {
  view: PlanView
  /** The plan of that view. Nothing until the first search ends. */
  plan: Itinerary | undefined
  best: BestPlan | undefined
  followed: FollowedPlan | null
  isSearching: boolean
  /** The chosen stops hold, and the best plan is another. */
  canCompare: boolean
  show: (view: PlanView) => void
}

/** The chosen stops while they hold, and the best plan once they break or a choice changes. */
export function useShownPlan(choices: DayChoices): ShownPlan {
  const followed = useFollowedPlan()
  const { best, isCurrent } = useBestPlan()
  const [asked, setAsked] = useState<{ view: PlanView; choices: DayChoices }>({
    view: 'followed',
    choices,
  })

  const holds = followed !== null && followed.lost.length === 0
  const isBest = holds && best !== undefined && hasSameStops(best, followed)
  const showsFollowed =
    holds && (isBest || (asked.view === 'followed' && asked.choices === choices))
  return {
    view: showsFollowed ? 'followed' : 'best',
    plan: showsFollowed && !(isBest && isCurrent) ? followed : best,
    best,
    followed,
    isSearching: !isCurrent,
    canCompare: holds && best !== undefined && !isBest,
    show: (view) => setAsked({ view, choices }),
  }
}
