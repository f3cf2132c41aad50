import * as Location from 'expo-location'
import { MINUTE } from '@/domain/time'
import { toPermission } from '../permission'
import { toPosition, type Locator } from './types'

/** A watch can open with a cached position, from before the train ride. */
const OLDEST_POSITION = 2 * MINUTE

const WATCH: Location.LocationOptions = {
  // On Android, lower accuracies lean on the network, which a race-day crowd takes away.
  accuracy: Location.Accuracy.High,
  distanceInterval: 50,
  timeInterval: 10_000,
  mayShowUserSettingsDialog: false,
}

export const locator: Locator = {
  permission: () => Location.getForegroundPermissionsAsync().then(toPermission),

  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermission),

  watch(onPosition) {
    const started = Location.watchPositionAsync(WATCH, ({ coords, timestamp }) => {
      if (Date.now() - timestamp <= OLDEST_POSITION) onPosition(toPosition(coords))
    }).catch(() => null)
    return () => void started.then((subscription) => subscription?.remove())
  },
}
