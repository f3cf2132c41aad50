import { twoRunners } from '../test/support/dayPlans'
import { at } from '../test/support/raceDay'
import { expectAccessible } from './support/axe'
import { seed } from './support/seed'
import { expect, test } from './support/test'

test('plan, adopt, follow and repair a day for two runners', async ({ page }) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name })
  const expectHeading = (name: RegExp) => expect(page.getByRole('heading', { name })).toBeVisible()
  const warning = page.getByRole('alert').filter({ hasText: 'out of reach' })
  const waitUntil = async (clock: string) =>
    page.clock.fastForward(at(clock) - (await page.evaluate(() => Date.now())))
  const seeAt = async (clock: string, hero: RegExp) => {
    await waitUntil(clock)
    await expectHeading(hero)
    await expect(warning).toBeHidden()
    await button(/^I saw them pass here/).click()
  }
  const openNextStop = async (name: string) => {
    await button('Back').click()
    await button(`Plan my day Next: ${name}`).click()
    await expectHeading(/^Following/)
    await button(`Next: ${name}`).click()
  }

  await test.step('plan the day, and change a choice', async () => {
    await page.clock.install({ time: at('9:00') })
    await seed(page, twoRunners())
    await page.goto('/')
    await button(/See both runners, 6 times in all/).click()
    await expectHeading(/^Best plan · 5 stops/)
    await expectAccessible(page)

    await button(/^Your choices/).click()
    await page.getByRole('radio', { name: 'At most 2 stops' }).click()
    await page.getByRole('checkbox', { name: 'Pin Bay Ridge' }).click()
    await page.getByRole('checkbox', { name: 'Pin Atlantic Avenue' }).click()
    await expectAccessible(page)
    await button('Close').last().click()
    await expectHeading(/^Best plan · 2 stops See both runners, 3 times in all/)
  })

  await test.step('adopt it, through a restart', async () => {
    await button('Follow this plan').click()
    await expectHeading(/^Following/)
    await page.reload()
    await button('Next: Maya at Bay Ridge').click()
    await expectHeading(/^Leave by 9:20 AM, .* for Bay Ridge/)
  })

  await test.step('follow it to a stop for both runners', async () => {
    await waitUntil('9:18')
    await button('On my way').click()
    await seeAt('10:18', /^Stay here: Maya passes Bay Ridge/)
    await openNextStop('Jonas at Bay Ridge')
    await seeAt('10:55', /^Stay here: Jonas passes Bay Ridge/)
  })

  await test.step('repair it when Jonas turns out fast', async () => {
    await expect(warning).toContainText('Jonas at Atlantic Avenue is out of reach')
    await expectAccessible(page)
    await button('See the best plan from here').click()
    await expect(page.getByText("Atlantic Avenue doesn't fit")).toBeVisible()
    await button('Follow this plan').click()
    await expect(warning).toBeHidden()
  })

  await test.step('follow the new plan to its end', async () => {
    await button('Next: Maya at Fifth Avenue at 96th').click()
    await expectHeading(/^Leave by 11:32 AM, .* for Fifth Avenue at 96th/)
    await waitUntil('11:30')
    await button('On my way').click()
    await seeAt('13:24', /^Stay here: Maya passes Fifth Avenue/)
    await openNextStop('Jonas at Fifth Avenue at 96th')
    await seeAt('14:18', /Jonas passes Fifth Avenue/)
    await button('Back').click()
    await expect(button(/^Plan my day You saw both runners, 4 times in all/)).toBeVisible()
  })
})
