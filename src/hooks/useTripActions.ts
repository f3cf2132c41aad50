import type { Spot } from '@/domain/atlas'
import { withMiss, withoutMiss } from '@/domain/edits/stops'
import { withCheckIn, withHeading, withoutHeading } from '@/domain/edits/whereabouts'
import type { Move } from '@/domain/journey'
import { toast } from '@/stores/feedbackStore'
import { currentData, edit } from '@/stores/userDataStore'

interface TripActions {
  /** "On my way". */
  setOff: (runnerId: string, move: Move) => void
  cancelTrip: () => void
  /** "I'm here", with Undo. */
  arriveAt: (spot: Spot) => void
  /** "I missed them", with Undo. */
  markMissed: (runnerId: string, move: Move) => void
  takeBackMiss: (runnerId: string, spot: Spot) => void
}

function takeBackMiss(runnerId: string, spot: Spot): void {
  edit((data) => withoutMiss(data, { runnerId, spotId: spot.id }))
}

const actions: TripActions = {
  setOff: (runnerId, move) => edit((data, now) => withHeading(data, runnerId, move, now)),
  cancelTrip: () => edit(withoutHeading),
  arriveAt(spot) {
    const { checkIn, heading } = currentData().whereabouts
    const undo = (): void =>
      edit((data) => ({ ...data, whereabouts: { ...data.whereabouts, checkIn, heading } }))
    edit((data, now) => withCheckIn(data, spot.id, now))
    toast({ message: `You're at ${spot.name}.`, action: { label: 'Undo', onPress: undo } })
  },
  markMissed(runnerId, { spot, passing }) {
    edit((data, now) => withMiss(data, { runnerId, spotId: spot.id }, passing, now))
    toast({
      message: `${spot.name} is marked as missed.`,
      action: { label: 'Undo', onPress: () => takeBackMiss(runnerId, spot) },
    })
  },
  takeBackMiss,
}

/** What the spectator says about their own day. The functions never change between renders. */
export function useTripActions(): TripActions {
  return actions
}
