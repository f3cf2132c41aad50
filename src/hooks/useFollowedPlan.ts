import { atlas } from '@/data/atlas'
import { followedPlan, type FollowedPlan } from '@/domain/dayPlan/followedPlan'
import { chosenStopsOf, type Itinerary } from '@/domain/dayPlan/itinerary'
import type { Stop } from '@/domain/records'
import { toast } from '@/stores/feedbackStore'
import { currentData, edit } from '@/stores/userDataStore'
import { useSnapshot } from './useSnapshot'

/** The chosen stops that are still ahead, or null when there are none. */
export function useFollowedPlan(): FollowedPlan | null {
  const { situation, runners } = useSnapshot()
  return followedPlan(atlas, situation, runners)
}

function replaceStops(stops: readonly Stop[], message: string): void {
  const before = currentData().stops
  edit((data) => ({ ...data, stops }))
  toast({
    message,
    action: { label: 'Undo', onPress: () => edit((data) => ({ ...data, stops: before })) },
  })
}

const actions = {
  follow: (plan: Itinerary): void =>
    replaceStops(chosenStopsOf(plan), 'Leave times and alerts now follow this plan.'),
  drop: (): void => replaceStops([], 'Plan dropped.'),
}

/** The functions never change between renders. */
export function useFollowActions(): typeof actions {
  return actions
}
