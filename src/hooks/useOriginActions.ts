import { atlas } from '@/data/atlas'
import type { Station } from '@/domain/atlas'
import { withTripRerouted } from '@/domain/edits/reroute'
import { withLocationPreferred, withPickedStation } from '@/domain/edits/whereabouts'
import { toast } from '@/stores/feedbackStore'
import { edit } from '@/stores/userDataStore'
import { useLocationAccess } from './useLocation'

interface OriginActions {
  /** False once the system will no longer show its prompt. */
  canLocate: boolean
  startFromStation: (station: Station) => void
  /** Asks for permission if it must, and tells whether it was given. */
  startFromLocation: () => Promise<boolean>
}

export function useOriginActions(): OriginActions {
  const { permission, status, request } = useLocationAccess()
  const moveOrigin: typeof edit = (change) =>
    edit((data, now) => withTripRerouted(change(data, now), atlas, now, status))
  return {
    canLocate: permission !== 'denied',
    startFromStation: ({ id }) =>
      moveOrigin((data, now) => withPickedStation(data, atlas, id, now, status)),
    async startFromLocation() {
      const allowed = permission === 'granted' || (await request()) === 'granted'
      if (allowed) moveOrigin(withLocationPreferred)
      else
        toast({ message: 'Location is off. Pick a station, or allow location in your settings.' })
      return allowed
    },
  }
}
