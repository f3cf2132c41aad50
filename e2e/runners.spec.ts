import type { Locator, Page } from '@playwright/test'
import { toStoredText } from '@/domain/storedData'
import { aRunner, JANUARY, someData } from '../test/support/raceDay'
import { expectAccessible } from './support/axe'
import { seed } from './support/seed'
import { expect, test } from './support/test'

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true })
const card = (page: Page, name: string) => page.getByRole('button', { name: `${name} Wave` })

async function swipeLeft(row: Locator): Promise<void> {
  await row.hover()
  const { x, y, width, height } = (await row.boundingBox())!
  const { mouse } = row.page()
  await mouse.down()
  await mouse.move(x + width / 2 - 130, y + height / 2, { steps: 10 })
  await mouse.up()
}

test.beforeEach(async ({ page }) => {
  const runners = [aRunner(), aRunner({ id: 'jonas', name: 'Jonas', waveId: '3' })]
  await page.clock.install({ time: JANUARY })
  await seed(page, someData({ runners }))
  await page.goto('/')
})

test('a swipe deletes a runner after asking, and does not open them', async ({ page }) => {
  await swipeLeft(card(page, 'Maya'))
  await button(page, 'Cancel').click()
  await expect(page).toHaveURL('/')
  await expectAccessible(page)

  await swipeLeft(card(page, 'Maya'))
  await button(page, 'Delete').click()
  await expect(card(page, 'Maya')).toBeHidden()
  await expect(card(page, 'Jonas')).toBeInViewport({ ratio: 1 })
  await card(page, 'Jonas').click()
  await expect(page).toHaveURL('/runner/jonas')

  await page.goto('/')
  await expect(card(page, 'Jonas')).toBeVisible()
  await expect(card(page, 'Maya')).toBeHidden()
})

test("the browser's Back and reload ask before losing what was typed", async ({ page }) => {
  await button(page, 'Add a runner').click()
  await page.getByLabel('Name').fill('Priya')

  await page.goBack()
  await button(page, 'Keep editing').click()
  await expect(page).toHaveURL('/add')

  const asked = page.waitForEvent('dialog')
  await page.evaluate(() => void setTimeout(() => location.reload()))
  const question = await asked
  expect(question.type()).toBe('beforeunload')
  await question.dismiss()
  await expect(page.getByLabel('Name')).toHaveValue('Priya')

  await page.goBack()
  await button(page, 'Discard').click()
  await expect(page).toHaveURL('/')
  await expect(card(page, 'Maya')).toBeVisible()
})

test('a failed save goes to each error, and a double click adds one runner', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await button(page, 'Add a runner').click()
  await page.getByLabel('Look for').fill('Green shirt')
  await button(page, 'Save runner').click()
  await expect(page.getByLabel('Name')).toBeFocused()
  await expect(page.getByText("Enter your runner's name.")).toBeInViewport()
  await expectAccessible(page)

  await page.getByLabel('Name').fill('Priya')
  await page.getByLabel('Bib number').fill('12x')
  await button(page, 'Save runner').click()
  await expect(page.getByText(/^Choose their wave/)).toBeInViewport()

  await page.getByRole('radio', { name: 'Wave 1' }).click()
  await button(page, 'Save runner').click()
  await expect(page.getByLabel('Bib number')).toBeFocused()
  await expect(page.getByText(/^Enter only the bib's digits/)).toBeInViewport()

  await page.getByLabel('Bib number').fill('12')
  await button(page, 'Save runner').dblclick()
  await expect(page).toHaveURL('/')
  await page.getByText('Swipe a runner left').scrollIntoViewIfNeeded()
  await expect(card(page, 'Priya')).toHaveCount(1)
})

test('a long list mounts few cards, and keeps its place behind another screen', async ({
  page,
}) => {
  const runners = Array.from({ length: 50 }, (_, index) =>
    aRunner({ id: `${index}`, name: `Runner ${index}` }),
  )
  await page.evaluate(
    (text) => localStorage.setItem('cheerstop/data', text),
    toStoredText(someData({ runners })),
  )
  await page.reload()
  await page.getByText('Swipe a runner left').scrollIntoViewIfNeeded()
  await card(page, 'Runner 48').click()
  await button(page, 'Back').click()

  await expect(card(page, 'Runner 48')).toBeInViewport()
  expect(await page.getByText(/^Runner \d+$/).count()).toBeLessThan(20)
  await swipeLeft(card(page, 'Runner 48'))
  const name = page.getByText('Runner 48', { exact: true })
  await expect(name).not.toBeInViewport({ ratio: 1 })
  await button(page, 'Cancel').click()
  await expect(name).toBeInViewport({ ratio: 1 })
})

test('a runner deleted from a changed form leaves it at once', async ({ page }) => {
  await card(page, 'Maya').click()
  await button(page, 'Edit runner').click()
  await page.getByLabel('Name').fill('May')
  await button(page, 'Delete runner').click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click()
  await expect(page).toHaveURL('/')
  await expect(card(page, 'Maya')).toBeHidden()
})
