import { spawnSync } from 'node:child_process'

export const FOLDERS = {
  web: 'dist',
  standIn: 'build/standin',
  phones: 'build/phones',
  sourceMaps: 'build/source-maps',
  tarball: 'build/tarball',
} as const

export type Platform = 'ios' | 'android' | 'web'

interface Export {
  platforms: Platform[]
  folder: string
  sourceMaps?: boolean
  /** Bundles the tests' stand-in for live trains. */
  standIn?: boolean
}

// React Native ships no Hermes compiler for Linux on Arm.
export const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64')

/** Runs `expo export`, and ends the process if that fails. */
export function exportApp({ platforms, folder, sourceMaps, standIn }: Export): void {
  const options = [
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', folder],
    ...(sourceMaps ? ['--source-maps'] : []),
    // A source map of bytecode leaves out the JSON modules.
    ...(sourceMaps || !HAS_HERMES_COMPILER ? ['--no-bytecode'] : []),
  ]
  // The setting is always given, so that one left in a shell or an .env file cannot reach a release.
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_ARRIVALS: standIn ? 'standin' : '' }
  const command = [require.resolve('expo/bin/cli'), 'export', ...options]
  const { status } = spawnSync(process.execPath, command, { env, stdio: 'inherit' })
  if (status !== 0) process.exit(status ?? 1)
}
