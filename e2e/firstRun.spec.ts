import { at } from '../test/support/raceDay'
import { expectAccessible } from './support/axe'
import { expect, test } from './support/test'

test('a fresh install with no permissions gets to “Leave by”', async ({ page }) => {
  const tap = (name: string) => page.getByRole('button', { name, exact: true }).click()
  await page.clock.install({ time: at('10:43') })
  await page.goto('/')

  await test.step('skip both permissions', async () => {
    await tap('Get started')
    await tap('Not now')
    await tap('Not now')
    await expect(page.getByText("Add the runner you're cheering for")).toBeVisible()
    await expectAccessible(page)
  })

  await test.step('add a runner', async () => {
    await tap('Add runner')
    await page.getByLabel('Name').fill('Maya')
    await page.getByRole('radio', { name: 'Wave 2, 9:45 AM' }).click()
    await page.getByLabel('Goal time').fill('4h')
    await expect(page.getByText('1:35–1:55 PM')).toBeVisible()
    await expect(page.getByText('All times are New York time.')).toBeVisible()
    await expectAccessible(page)
    await tap('Save runner')
  })

  await test.step('choose a starting station', async () => {
    await page.getByRole('button', { name: 'Maya Wave 2' }).click()
    await tap('Choose a starting station')
    await page.getByLabel('Search stations').fill('union square')
    await page.getByRole('button', { name: /^14 St-Union Sq, Manhattan, .*4/ }).click()
  })

  const answer = page.getByLabel(/^Leave by 11:04 AM.*from 14 St-Union Sq for Williamsburg/)
  await expect(answer).toBeVisible()
  await page.reload()
  await expect(answer).toBeVisible()
})

test("the browser's Back turns the welcome pages, and never returns to them", async ({ page }) => {
  const tap = (name: string) => page.getByRole('button', { name, exact: true }).click()
  const expectStep = (step: number) =>
    expect(page.getByRole('img', { name: `Step ${step} of 3` })).toBeVisible()
  await page.clock.install({ time: at('10:43') })
  await page.goto('/')
  await tap('Get started')
  await tap('Not now')
  await expectStep(3)
  await page.goBack()
  await expectStep(2)

  await tap('Not now')
  await tap('Not now')
  await expect(page).toHaveURL('/')
  await page.goBack()
  await expect(page).toHaveURL('about:blank')
})
