import { defineConfig } from '@playwright/test'
import { launchOptions } from './e2e/support/browser'
import { FOLDERS } from './scripts/release/exportApp'

const STAND_IN_SPECS = '**/*.standin.spec.ts'
const BUILD_TIMEOUT_MS = 15 * 60_000

/** A running dev server to test in place of the builds. */
const devServer = process.env.E2E_URL

/** Serves a build on a free port. Playwright puts the printed address in the named variable. */
const buildAndServe = (build: string, folder: string, variable: string) => ({
  command: `${build} && npx tsx scripts/release/serve.ts --port 0 --folder ${folder}`,
  wait: { stdout: new RegExp(`Cheerstop is at (?<${variable}>\\S+)`) },
  timeout: BUILD_TIMEOUT_MS,
})

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    // Far from New York, so that a time shown in the phone's own zone is plainly wrong.
    timezoneId: 'Asia/Tokyo',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
  projects: [
    {
      name: 'release',
      testIgnore: STAND_IN_SPECS,
      use: { baseURL: devServer || process.env.RELEASE_URL },
    },
    {
      name: 'standin',
      testMatch: STAND_IN_SPECS,
      use: { baseURL: devServer || process.env.STANDIN_URL },
    },
  ],
  webServer: devServer
    ? []
    : [
        buildAndServe('npm run build:web', FOLDERS.web, 'RELEASE_URL'),
        buildAndServe('npm run build:web -- --standin', FOLDERS.standIn, 'STANDIN_URL'),
      ],
})
