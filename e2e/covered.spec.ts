// A browser keeps the screens under the one in front, so these check that they stay out of the way.
import { sampleData } from '../dev/sampleData'
import { at } from '../test/support/raceDay'
import { seed } from './support/seed'
import { expect, test } from './support/test'

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: at('10:35') })
  await seed(page, sampleData(12))
  await page.goto('/')
})

test('the keyboard stays on the screen in front', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: /^About/ }).click()
  await expect(page.getByText('Credits', { exact: true })).toBeVisible()

  const reached = new Set<string>()
  for (let presses = 0; presses < 30; presses++) {
    await page.keyboard.press('Tab')
    const { name, isCovered } = await page.evaluate(() => ({
      name: document.activeElement.ariaLabel,
      isCovered: document.activeElement.closest('[aria-hidden=true]') !== null,
    }))
    expect(isCovered, name).toBe(false)
    reached.add(name)
  }
  expect([...reached]).toContain('Back')
})

test('a covered list keeps its place, and shows what changed meanwhile', async ({ page }) => {
  const card = page.getByRole('button', { name: /Wave \d/ }).nth(3)
  await card.scrollIntoViewIfNeeded()
  const scrolled = () =>
    page.evaluate(() =>
      Math.max(...[...document.querySelectorAll('div')].map(({ scrollTop }) => scrollTop)),
    )
  const before = await scrolled()
  expect(before).toBeGreaterThan(0)

  await card.click()
  await page.getByRole('button', { name: 'Edit runner' }).click()
  await page.getByLabel('Name').fill('Zoe')
  await page.getByRole('button', { name: 'Save runner' }).click()
  await page.getByRole('button', { name: 'Back', exact: true }).click()

  await expect(page.getByRole('button', { name: /^Zoe/ })).toBeInViewport()
  expect(await scrolled()).toBe(before)
})
