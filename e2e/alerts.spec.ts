import type { Page } from '@playwright/test'
import { aRunner, at, someData } from '../test/support/raceDay'
import { expectAccessible } from './support/axe'
import { seed } from './support/seed'
import { expect, test } from './support/test'

const LEAVE = 'Leave by 9:20 AM for Maya'

const banner = (page: Page) => page.getByRole('alert').filter({ hasText: /Leave by .* for / })
const sent = (page: Page) => page.evaluate(() => window.sent.map(({ title }) => title))

async function openAt(page: Page, clock: string, data = someData()): Promise<void> {
  await page.clock.install({ time: at(clock) })
  await seed(page, data)
  await page.goto('/info')
  await expect(page.getByRole('main').first()).toBeVisible()
}

/** A headless browser shows no notifications, so this one notes them in `window.sent`. */
async function allowNotifications(page: Page, { throws = false } = {}): Promise<void> {
  await page.addInitScript((throws) => {
    window.sent = []
    window.Notification = class {
      static permission = 'granted'
      constructor(title, options) {
        if (throws) throw new TypeError('Illegal constructor')
        window.sent.push(Object.assign(this, options, { title }))
      }
      close() {}
    }
  }, throws)
}

test('without permission, a banner comes on the minute and opens the runner', async ({ page }) => {
  await openAt(page, '9:10')
  await expect(banner(page)).toBeHidden()
  await page.clock.fastForward('05:00')
  await expect(banner(page)).toContainText('Take the Downtown N train at 14 St-Union Sq.')

  await page.getByRole('button', { name: LEAVE }).click()
  await expect(page).toHaveURL('/runner/maya')
  await page.reload()
  await expect(page.getByRole('button', { name: 'On my way' })).toBeVisible()
  await page.clock.fastForward('01:00')
  await expect(banner(page)).toBeHidden()
})

test('an alert that fell due while the page was closed shows on return', async ({ page }) => {
  await openAt(page, '9:00')
  await page.goto('about:blank')
  await page.clock.setSystemTime(at('9:17'))
  await page.goto('/info')
  await expect(banner(page)).toContainText(LEAVE)
})

test('fifty alerts at once leave a small phone most of its screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  const runners = Array.from({ length: 50 }, (_, n) => aRunner({ id: `r${n}`, name: `Pal ${n}` }))
  await openAt(page, '9:16', someData({ runners }))
  await expect(banner(page)).toContainText('49 more for Pal 1, Pal 2 and 47 others')
  expect((await banner(page).boundingBox())?.height).toBeLessThan(568 / 3)
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Dismiss all' }).click()
  await expect(banner(page)).toBeHidden()
})

test('with permission, a hidden tab sends one notification and no banner', async ({ page }) => {
  await allowNotifications(page)
  await openAt(page, '9:10')
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' })
    document.dispatchEvent(new Event('visibilitychange'))
  })
  await page.clock.fastForward('05:00')
  await expect.poll(() => sent(page)).toEqual([LEAVE])

  await page.clock.fastForward('02:00')
  await page.evaluate(() => window.sent[0].onclick())
  await expect(page).toHaveURL('/runner/maya')
  expect(await sent(page)).toEqual([LEAVE])
  await expect(banner(page)).toBeHidden()
})

test('a browser that grants notifications but cannot show one gets the banner', async ({
  page,
}) => {
  await allowNotifications(page, { throws: true })
  await openAt(page, '9:16')
  await expect(banner(page)).toContainText(LEAVE)
})
