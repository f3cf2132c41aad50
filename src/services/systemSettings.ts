import Constants from 'expo-constants'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { Linking, Platform } from 'react-native'

type Opener = () => Promise<unknown>

/** The app's pages in the system's settings. One that this device lacks is null. */
export interface SystemSettings {
  openApp: Opener | null
  /** "Alarms & reminders", without which Android may hold an alert back. */
  openExactAlarms: Opener | null
}

const ANDROID_12 = 31

const openExactAlarms: Opener = () =>
  startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  })

export function systemSettings(): SystemSettings {
  const guardsAlarms = Platform.OS === 'android' && Platform.Version >= ANDROID_12
  return {
    openApp: () => Linking.openSettings(),
    openExactAlarms: guardsAlarms ? openExactAlarms : null,
  }
}
