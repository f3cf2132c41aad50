import Constants from 'expo-constants'
import { Platform } from 'react-native'

/** Apple's map needs no key. Google's crashes without one. */
export function hasMapProvider(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapsKey === true
}
