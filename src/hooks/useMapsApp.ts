import type { Station } from '@/domain/atlas'
import { openTransitDirections } from '@/services/mapsApp'
import { toast } from '@/stores/feedbackStore'

function directionsTo(station: Station): void {
  openTransitDirections(station).catch(() =>
    toast({ message: `Couldn't open your maps app. Follow the steps here to ${station.name}.` }),
  )
}

/** Opens transit directions to a station, and says so when it cannot. */
export function useMapsApp(): (station: Station) => void {
  return directionsTo
}
