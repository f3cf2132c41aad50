import type { Page, Response } from '@playwright/test'
import { fonts } from '@/constants/theme'
import { expect, test } from './support/test'

test.skip(Boolean(process.env.E2E_URL), 'The dev server has no service worker.')
test.use({ serviceWorkers: 'allow' })

test.beforeEach(async ({ page }) => {
  await page.goto('/')
  await page.waitForFunction(() => navigator.serviceWorker.controller)
})

async function expectAppFromCache(page: Page, response: Response | null): Promise<void> {
  expect(response?.fromServiceWorker()).toBe(true)
  await expect(page.getByRole('main').first()).toBeVisible()

  const loadedFonts = await page.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).family)),
  )
  expect(loadedFonts.sort()).toEqual(Object.values(fonts).sort())
}

test('the app can be added to a home screen', async ({ page, context }) => {
  const devTools = await context.newCDPSession(page)
  const manifest = await devTools.send('Page.getAppManifest')
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors')

  expect(manifest.errors).toEqual([])
  expect(JSON.parse(manifest.data ?? '{}')).toMatchObject({
    name: 'Cheerstop',
    display: 'standalone',
  })
  // Every test runs in a private window, where nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([])
})

test('after one visit, a reload works offline', async ({ page, context }) => {
  await context.setOffline(true)
  await expectAppFromCache(page, await page.reload())
})

test('after one visit, a deep link works offline', async ({ page, context }) => {
  await context.setOffline(true)
  await expectAppFromCache(page, await page.goto('/runner/maya'))
})
