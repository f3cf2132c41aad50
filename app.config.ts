import type { ExpoConfig } from 'expo/config'
import { withEntitlementsPlist } from 'expo/config-plugins'
import { version } from './package.json'

const APP_ID = 'app.cheerstop'
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY

const config: ExpoConfig = {
  name: 'Cheerstop',
  slug: 'cheerstop',
  scheme: 'cheerstop',
  version,
  userInterfaceStyle: 'automatic',
  extra: { hasMapsKey: Boolean(mapsKey) },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: ['SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single' },
  plugins: [
    'expo-notifications',
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Cheerstop uses your location to work out when to leave for the next spot. It stays on this device.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
}

// Alerts are scheduled on the device, so the push entitlement that expo-notifications adds is unused.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment']
  return entitlements
})
