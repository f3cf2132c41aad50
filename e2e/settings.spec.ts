import type { Page } from '@playwright/test'
import { version } from '../package.json'
import { JANUARY } from '../test/support/raceDay'
import { expectAccessible } from './support/axe'
import { expect, test } from './support/test'

const press = (page: Page, name: string) => page.getByRole('button', { name }).click()
const storedText = (page: Page) => page.evaluate(() => Object.values(localStorage).join())

test.beforeEach(({ page }) => page.clock.install({ time: JANUARY }))

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Welcome, Settings and About are accessible on a small ${colorScheme} phone`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' })
    await page.setViewportSize({ width: 320, height: 568 })
    await page.goto('/')
    for (const name of ['Get started', 'Not now', 'Not now']) {
      await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 })
      await expectAccessible(page)
      await press(page, name)
    }
    await expect(page.getByRole('button', { name: 'Add runner' })).toBeVisible()

    await page.getByRole('tab', { name: 'Settings' }).click()
    await expect(page.getByText(`Version ${version}`)).toBeVisible()
    await expect(page.getByText('open the site settings')).toBeVisible()
    await expectAccessible(page)
    await press(page, 'About Cheerstop')
    await expect(page.getByRole('heading', { name: 'Credits' })).toBeVisible()
    await expectAccessible(page)
  })
}

test('a double click turns one page of Welcome, and Back turns it back', async ({ page }) => {
  await page.goto('/')
  await page.getByRole('button', { name: 'Get started' }).dblclick()
  await expect(page.getByLabel('Step 2 of 3')).toBeVisible()
  await press(page, 'Back')
  await expect(page.getByLabel('Step 1 of 3')).toBeVisible()
})

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 40.7557, longitude: -73.987 } })

  test.beforeEach(async ({ page }) => {
    await page.goto('/')
    for (const name of ['Get started', 'Continue', 'Not now']) await press(page, name)
    await page.getByRole('tab', { name: 'Settings' }).click()
    await expect(page.getByText('Trips start from your location')).toBeVisible()
  })

  test('settings survive a reload', async ({ page }) => {
    await press(page, 'Increase alert lead')
    await page.getByRole('switch', { name: 'Finish alert' }).click()
    await page.getByRole('radio', { name: 'Kilometers' }).click()
    await page.reload()
    await expect(page.getByRole('group', { name: 'alert lead' })).toHaveText('6 min')
    await expect(page.getByRole('switch', { name: 'Finish alert' })).not.toBeChecked()
    await expect(page.getByRole('radio', { name: 'Kilometers' })).toBeChecked()
  })

  test('after "Delete all data", neither a move nor another tab writes anything back', async ({
    page,
    context,
  }) => {
    const otherTab = await context.newPage()
    await otherTab.goto('/settings')
    await expect(otherTab.getByText('Trips start from your location')).toBeVisible()
    expect(await storedText(page)).toContain('40.7557')

    await press(page, 'Delete all data')
    await press(page, 'Delete everything')
    await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible()
    await expect(otherTab.getByRole('button', { name: 'Get started' })).toBeVisible()

    await context.setGeolocation({ latitude: 40.6844, longitude: -73.9777 })
    await page.clock.fastForward('02:00')
    await page.reload()
    await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible()
    expect(await storedText(page)).toBe('')
  })
})
