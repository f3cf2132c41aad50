import { Linking, Platform } from 'react-native'
import type { LatLng } from '@/domain/geo'

/**
 * Opens transit directions in Apple Maps on iOS and Google Maps elsewhere. The link holds no
 * origin: the maps app finds its own. It gives coordinates, since many stations share a name.
 */
export async function openTransitDirections({ lat, lng }: LatLng): Promise<void> {
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=r`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=transit`,
  )
}
