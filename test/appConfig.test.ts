import { execSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import type { ExpoConfig } from 'expo/config'
import type { AndroidConfig } from 'expo/config-plugins'
import { describe, expect, it } from 'vitest'
import { palettes } from '@/constants/theme'
import { version } from '../package.json'

interface NativeFiles {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> }
  android: { manifest: AndroidConfig.Manifest.AndroidManifest }
}

/** The config once every plugin has run, with the native files that it would write. */
function introspect(mapsKey: string): NativeFiles & { config: ExpoConfig } {
  const env = { ...process.env, EXPO_OFFLINE: '1', GOOGLE_MAPS_ANDROID_KEY: mapsKey }
  const json = execSync('npx expo config --type introspect --json', { env }).toString()
  const config = JSON.parse(json) as ExpoConfig
  return { config, ...(config._internal?.modResults as NativeFiles) }
}

const read = (file: string): string => readFileSync(file, 'utf8')
const colorsIn = (text: string): Set<string> => new Set(text.toUpperCase().match(/#[0-9A-F]{6}/g))

const { config, ios, android } = introspect('')
const { light, dark } = palettes
const installedPackages = Object.keys(JSON.parse(read('package-lock.json')).packages)

describe('the Android app', () => {
  const { manifest } = android.manifest

  it('asks only for the permissions in use, counting those that libraries merge in', () => {
    const declared = (manifest['uses-permission'] ?? []).map((permission) => permission.$)
    const merged = installedPackages
      .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
      .filter((file) => existsSync(file))
      .flatMap((file) => read(file).match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? [])
    const asked = new Set([...declared.map((entry) => entry['android:name']), ...merged])
    for (const entry of declared) {
      if (entry['tools:node'] === 'remove') asked.delete(entry['android:name'])
    }

    expect([...asked].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ])
  })

  it('keeps its data out of cloud backups', () => {
    expect(manifest.application?.[0]?.$['android:allowBackup']).toBe('false')
  })

  it('knows whether it was built with a maps key', () => {
    const withKey = introspect('a-maps-key')

    expect(config.extra?.hasMapsKey).toBe(false)
    expect(withKey.config.extra?.hasMapsKey).toBe(true)
    expect(withKey.android.manifest.manifest.application?.[0]?.['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'a-maps-key' },
    })
  })
})

describe('the iOS app', () => {
  it('can ask for location only while in use', () => {
    const purposes = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))
    expect(purposes.sort()).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ])
  })

  it('has no push entitlement and no background mode', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    })
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes')
  })

  it('declares no tracking and no collected data', () => {
    expect(config.ios?.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    })
  })
})

describe('every build', () => {
  it('carries the name and the version of the project', () => {
    expect(config).toMatchObject({ name: 'Cheerstop', version })
  })

  it('fetches no updates over the air', () => {
    expect(installedPackages).not.toContain('node_modules/expo-updates')
  })

  it('has every image that it names', () => {
    const images = JSON.stringify(config).match(/\.\/assets\/[^"]+/g) ?? []
    expect(images).toContain('./assets/icon.png')
    expect(images.filter((image) => !existsSync(image))).toEqual([])
  })

  it('opens in the colors of the theme', () => {
    const native = JSON.stringify([config.plugins, config.android?.adaptiveIcon])
    expect(colorsIn(native)).toEqual(new Set([light.page, dark.page, light.accent]))
    expect(colorsIn(read('public/index.html'))).toEqual(new Set([light.page, dark.page]))
    expect(colorsIn(read('public/manifest.webmanifest'))).toEqual(new Set([light.page]))
  })
})
