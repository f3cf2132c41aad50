import type { Page } from '@playwright/test'
import type { StandInSettings } from '../test/standin/arrivals'
import { expectAccessible } from './support/axe'
import { openSpot } from './support/spot'
import { expect, test } from './support/test'

const ALERT = 'Trains skip 110 St'

const nextTrains = (page: Page) =>
  page.getByRole('list', { name: 'Next trains' }).getByRole('listitem')

function setStandIn(settings: StandInSettings): void {
  globalThis.arrivalsStandIn = settings
}

async function openTrains(page: Page, settings: StandInSettings): Promise<void> {
  await page.addInitScript(setStandIn, settings)
  await openSpot(page, 'east-harlem')
}

test('an alert shows only once the arrivals are emptied', async ({ page }) => {
  await openTrains(page, { alert: ALERT })
  await expect(nextTrains(page)).toHaveCount(4)
  await expect(page.getByText(ALERT)).toBeHidden()

  await page.evaluate(setStandIn, { mode: 'empty', alert: ALERT })
  await page.clock.fastForward('00:30')
  await expect(page.getByText(ALERT)).toBeVisible()
  await expectAccessible(page)
})

test('trains are dated when the source stops answering', async ({ page }) => {
  await openTrains(page, {})
  await expect(nextTrains(page).first()).toContainText('Pelham Bay Park')

  await page.evaluate(setStandIn, { mode: 'unreachable' })
  await page.clock.fastForward('02:30')
  await expect(page.getByText('as of 10:43 AM')).toBeVisible()
  await expectAccessible(page)
})

test('the timetable shows while a slow source answers', async ({ page }) => {
  await openTrains(page, { mode: 'slow' })
  await expect(page.getByText('Checking for trains…')).toBeVisible()
  await expect(page.getByText('Scheduled on Sundays')).toBeVisible()

  await page.clock.fastForward('00:35')
  await expect(nextTrains(page)).toHaveCount(4)
})

test('live trains give way to the offline message, and come back', async ({ page, context }) => {
  await openTrains(page, {})
  await expect(nextTrains(page)).toHaveCount(4)
  await context.setOffline(true)
  await expect(page.getByText('No live data — check station signs')).toBeVisible()
  await context.setOffline(false)
  await expect(nextTrains(page)).toHaveCount(4)
})
