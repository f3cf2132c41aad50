import { act } from '@testing-library/react-native'
import * as Location from 'expo-location'
import { wait } from '../setup/harness'

export const ALLOWED = { status: 'granted', canAskAgain: true }
export const REFUSED = { status: 'denied', canAskAgain: false }

const TIMES_SQUARE = { latitude: 40.7557, longitude: -73.987, accuracy: 10 }

export const setLocationPermission = (answer) =>
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(answer)

/** Sends a position to every watch that was ever started, as a slow phone might. */
export async function reportPosition() {
  for (const [, onPosition] of jest.mocked(Location.watchPositionAsync).mock.calls) {
    act(() => onPosition({ coords: TIMES_SQUARE, timestamp: Date.now() }))
  }
  await wait()
}
