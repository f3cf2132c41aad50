import type { Spot } from '@/domain/atlas'
import { withoutStopsOf, withStopChosen } from '@/domain/edits/stops'
import { ofRunner } from '@/domain/forecast'
import { toast } from '@/stores/feedbackStore'
import { currentData, edit, useData } from '@/stores/userDataStore'

interface StopActions {
  chooseStop: (runnerId: string, spot: Spot, chosen: boolean) => void
  /** Clears all of a runner's stops, with Undo. */
  clearStops: (runnerId: string) => void
}

const actions: StopActions = {
  chooseStop: (runnerId, spot, chosen) =>
    edit((data) => withStopChosen(data, { runnerId, spotId: spot.id }, chosen)),
  clearStops(runnerId) {
    const cleared = ofRunner(currentData().stops, runnerId)
    const undo = (): void =>
      edit((data) => cleared.reduce((kept, stop) => withStopChosen(kept, stop, true), data))
    edit((data) => withoutStopsOf(data, runnerId))
    toast({ message: 'Stops cleared.', action: { label: 'Undo', onPress: undo } })
  },
}

/** Choosing where to watch a runner. The functions never change between renders. */
export function useStopActions(): StopActions {
  return actions
}

export function useIsChosenStop(runnerId: string, spot: Spot): boolean {
  return useData(({ stops }) => ofRunner(stops, runnerId).some(({ spotId }) => spotId === spot.id))
}
