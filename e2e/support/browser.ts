import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { chromium, type LaunchOptions } from '@playwright/test'

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']

/** Stops the browser's own traffic, so that the only requests are the app's. */
const QUIET_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
]

/** How to start the Chromium or Chrome that this computer has. */
export function launchOptions(): LaunchOptions {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter)
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)))
  const executablePath = [process.env.CHROME_PATH, ...onPath, chromium.executablePath()].find(
    (path) => path && existsSync(path),
  )
  if (!executablePath) {
    console.error('No browser found: install Chromium or Chrome, or set CHROME_PATH.')
    process.exit(1)
  }
  return { executablePath, args: QUIET_FLAGS }
}
