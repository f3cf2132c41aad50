import { JANUARY, someData } from '../test/support/raceDay'
import { expectAccessible } from './support/axe'
import { seed } from './support/seed'
import { expect, test } from './support/test'

test('a rehearsal in January leaves storage and pending alerts as they were', async ({ page }) => {
  const press = (name: string | RegExp) => page.getByRole('button', { name }).first().click()
  const stored = () => page.evaluate(() => ({ ...localStorage }))
  const pendingAlerts = page
    .getByText(/^Leave by .* for Maya|^Maya should be finishing|^Rings at/)
    .filter({ visible: true })
  const clock = page.getByRole('slider', { name: 'Rehearsal time' })

  await page.clock.install({ time: JANUARY })
  await seed(page, someData())
  await page.goto('/settings')
  await expect(pendingAlerts.first()).toBeVisible()
  const before = { stored: await stored(), alerts: await pendingAlerts.allTextContents() }

  await press('Rehearse race day')
  await press(/^Maya/)
  await clock.fill('28')
  await press('Play')
  await expect(page.getByRole('alert').getByText('Leave by 9:20 AM for Maya')).toBeVisible()
  await clock.fill('32')
  await expect(page.getByText('Rehearsal · 9:17 AM')).toBeVisible()
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await expectAccessible(page)
  }

  await press('On my way')
  await clock.fill('95')
  await expect(page.getByRole('heading', { name: /^Stay here/ })).toBeVisible()
  await press('I saw them pass here')
  await expect(page.getByText(/^Seen at Bay Ridge, 10:20 AM/)).toBeVisible()

  await press('End rehearsal')
  await expect(page.getByRole('heading', { name: /in 304 days/ })).toBeVisible()
  await press('Back')
  await page.getByRole('tab', { name: 'Settings' }).click()
  await expect(pendingAlerts).toHaveText(before.alerts)
  expect(await stored()).toEqual(before.stored)

  await press('Rehearse race day')
  await expect(clock).toBeVisible()
  await page.reload()
  await expect(page.getByText('304 days to go')).toBeVisible()
  await expect(clock).toBeHidden()
})
