// A finger gets none of a mouse's events here, so these check that it can still do everything.
import type { Locator } from '@playwright/test'
import { sampleData } from '../dev/sampleData'
import { JANUARY } from '../test/support/raceDay'
import { seed } from './support/seed'
import { expect, test } from './support/test'

const DRAG_STEPS = 10

async function drag(target: Locator, by: { x: number; y: number }): Promise<void> {
  const page = target.page()
  const session = await page.context().newCDPSession(page)
  const { x, y, width, height } = (await target.boundingBox())!
  for (let step = 0; step <= DRAG_STEPS; step++) {
    const share = step / DRAG_STEPS
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2 + by.x * share, y: y + height / 2 + by.y * share }],
    })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: JANUARY })
  await seed(page, sampleData(12))
  await page.goto('/')
})

test('a tap keeps the keyboard up, as on a phone, and a click moves the focus', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Add a runner' }).tap()
  const goal = page.getByRole('textbox', { name: 'Goal time' })
  const increase = page.getByRole('button', { name: /^Increase goal/ })
  await goal.fill('4:00')

  await increase.tap()
  await expect(goal).toHaveValue('4:05')
  await expect(goal).toBeFocused()

  await increase.click()
  await expect(goal).toHaveValue('4:10')
  await expect(increase).toBeFocused()
})

test('a drag that starts on a runner scrolls the list, and does not open them', async ({
  page,
}) => {
  const maya = page.getByRole('button', { name: /^Maya/ })
  await expect(maya).toBeInViewport()
  await drag(maya, { x: 0, y: -400 })
  await expect(page.getByRole('button', { name: /^Plan my day/ })).not.toBeInViewport()
  await expect(page).toHaveURL('/')
})

test('a swipe by finger asks to delete a runner', async ({ page }) => {
  await drag(page.getByRole('button', { name: /^Maya/ }), { x: -150, y: 0 })
  await expect(page.getByRole('dialog', { name: /Maya/ })).toBeVisible()
  await expect(page).toHaveURL('/')
})
