import type { LatLng } from '@/domain/geo'
import type { Permission } from '../permission'

export interface Position extends LatLng {
  accuracyMeters: number
}

export interface Locator {
  permission: () => Promise<Permission>
  requestPermission: () => Promise<Permission>
  /** Reports positions, or stays silent when there are none. Gives the way to stop. */
  watch: (onPosition: (position: Position) => void) => () => void
}

export function toPosition(coords: {
  latitude: number
  longitude: number
  accuracy: number | null
}): Position {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy ?? 0 }
}
