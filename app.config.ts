import type { ExpoConfig } from 'expo/config'
import { withEntitlementsPlist } from 'expo/config-plugins'
import { description, version } from './package.json'

const APP_ID = 'app.cheerstop'
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY

// Expo compiles only this file, so the theme's colors are repeated here. A test keeps them equal.
const COLORS = { accent: '#00B98E', page: '#F1EEE6', darkPage: '#0B1714' }

/** What Expo's template and the libraries would add for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push messages, install referrals and launcher badges all come with expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

/** Apple's codes for why the libraries call certain system APIs, from their own manifests. */
const API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
}

const config: ExpoConfig = {
  name: 'Cheerstop',
  slug: 'cheerstop',
  scheme: 'cheerstop',
  description,
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  extra: { hasMapsKey: Boolean(mapsKey) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    // Lets a leave alert through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: COLORS.accent,
    },
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: COLORS.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.darkPage },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.accent }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Cheerstop uses your location to work out when to leave for the next spot. It stays on this device.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The library's motion code is compiled in, and the App Store wants a text for it.
        motionUsagePermission: 'Cheerstop does not use your motion activity.',
      },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
}

// Alerts are scheduled on the device, so the push entitlement of expo-notifications is unused.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment']
  return entitlements
})
