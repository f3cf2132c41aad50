import type { Page } from '@playwright/test'
import { expectAccessible } from './support/axe'
import { largeTextSwitch } from './support/largeText'
import { enter, LONG_NAMES, SCENES } from './support/scenes'
import { expect, test } from './support/test'
import { textFaults } from './support/textFaults'

const WINDOWS = [
  { width: 320, height: 568 },
  { width: 1024, height: 768 },
  { width: 390, height: 844 },
]

test.use({ viewport: WINDOWS[0], contextOptions: { reducedMotion: 'reduce' } })

async function expectTextFits(page: Page): Promise<void> {
  for (const size of WINDOWS) {
    await page.setViewportSize(size)
    // The app learns of the new size in one frame, and has drawn for it by the next.
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    )
    await expect.poll(() => page.evaluate(textFaults, LONG_NAMES), `${size.width} wide`).toEqual([])
  }
}

/** Escape closes a sheet or a dialog, and Back leaves a screen, even one opened by its link. */
async function expectWayBack(page: Page): Promise<void> {
  const dialog = page.getByRole('dialog')
  const back = page.getByRole('button', { name: 'Back', exact: true })
  if (await dialog.isVisible()) {
    await page.keyboard.press('Escape')
    await expect(dialog).toBeHidden()
  }
  if (await back.isVisible()) {
    const title = page.getByRole('heading').first()
    const before = await title.innerText()
    await back.click()
    await expect(title).not.toHaveText(before)
  }
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name}: fits, is accessible in both themes, and has a way back`, async ({ page }) => {
    const enlargeText = await largeTextSwitch(page)
    await enter(page, scene)
    await expectTextFits(page)
    for (const colorScheme of scene.audited ? [] : (['light', 'dark'] as const)) {
      await page.emulateMedia({ colorScheme })
      await expectAccessible(page)
    }
    await enlargeText()
    await test.step('with 200% text', () => expectTextFits(page))
    await expectWayBack(page)
  })
}

test("the browser's Back closes a sheet and stays on its screen", async ({ page }) => {
  await enter(page, { path: '/', shows: 'days to go' })
  await page.getByRole('button', { name: 'Add a runner' }).click()
  await page.getByLabel('Name').fill('Priya')
  await page.getByRole('button', { name: 'Find it on the bib' }).click()
  await expect(page.getByRole('dialog')).toBeVisible()
  await page.goBack()
  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(page).toHaveURL('/add')
  await expect(page.getByLabel('Name')).toHaveValue('Priya')
})

for (const opener of ['Delete all data', 'Starting station']) {
  test(`the browser's Back closes "${opener}"`, async ({ page }) => {
    await enter(page, { path: '/', shows: 'days to go' })
    await page.getByRole('tab', { name: 'Settings' }).click()
    await page.getByRole('button', { name: opener }).click()
    await expect(page.getByRole('dialog')).toBeVisible()
    await page.goBack()
    await expect(page.getByRole('dialog')).toBeHidden()
  })
}
