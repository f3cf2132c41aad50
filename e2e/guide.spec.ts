import type { Page } from '@playwright/test'
import { LINKS } from '@/data/links'
import { aRunner, at, someData } from '../test/support/raceDay'
import { expectAccessible } from './support/axe'
import { seed } from './support/seed'
import { expect, test } from './support/test'

const HEADINGS = {
  'Getting around': 'Getting around',
  Bib: 'How to read a bib',
  'What to bring': 'What to bring',
  Bronx: 'The Bronx changed in 2026',
  Finish: 'After the finish',
  Waves: 'Wave start times',
}

const chip = (page: Page, name: string) => page.getByRole('tab', { name })
const heading = (page: Page, label: string) => page.getByRole('heading', { name: HEADINGS[label] })
const lastLink = (page: Page) => page.getByRole('link', { name: 'Open the tracker' })

async function expectCurrent(page: Page, label: string): Promise<void> {
  await expect(chip(page, label)).toHaveAttribute('aria-selected', 'true')
  await expect(chip(page, label)).toBeInViewport({ ratio: 0.99 })
}

async function expectJustUnderChips(page: Page, label: string): Promise<void> {
  await expect(lastLink(page)).toBeAttached()
  await expect(async () => {
    const bar = (await chip(page, label).boundingBox())!
    const gap = (await heading(page, label).boundingBox())!.y - bar.y - bar.height
    expect(gap).toBeGreaterThan(8)
    expect(gap).toBeLessThan(24)
  }).toPass({ timeout: 15_000 })
  await expectCurrent(page, label)
}

test.beforeEach(async ({ page }) => {
  const runners = [
    aRunner({ bib: '24817', bibColor: 'orange' }),
    aRunner({ id: 'jonas', name: 'Jonas', waveId: '3' }),
  ]
  await page.clock.install({ time: at('15:30') })
  await seed(page, someData({ runners }))
})

test('the chips jump to each section and follow the scroll', async ({ page }) => {
  await page.goto('/info')
  for (const label of Object.keys(HEADINGS)) {
    await chip(page, label).click()
    await expectJustUnderChips(page, label)
  }
  await heading(page, 'Bronx').evaluate((element) => element.scrollIntoView())
  await expectCurrent(page, 'Bronx')
  await lastLink(page).evaluate((element) => element.scrollIntoView())
  await expectCurrent(page, 'Tracker')
})

for (const width of [320, 1100]) {
  test(`an address opens a section below the maps, ${width} wide`, async ({ page }) => {
    await page.setViewportSize({ width, height: 700 })
    await page.goto('/info?section=getting-around')
    await expectJustUnderChips(page, 'Getting around')
  })
}

test('the dashboard opens the finish section every time', async ({ page }) => {
  await page.goto('/')
  for (const wanderTo of ['Bib', 'Bronx']) {
    await page.getByRole('button', { name: 'Maya Wave' }).click()
    await page.getByRole('button', { name: 'After the finish' }).click()
    await expectJustUnderChips(page, 'Finish')
    await expect(page.getByTestId('guide').getByText('Meet 2:15–2:45 PM')).toBeInViewport()
    await chip(page, wanderTo).click()
    await expectJustUnderChips(page, wanderTo)
    await chip(page, 'Runners').click()
  }
})

test('the tracker opens in the browser', async ({ page, linkOpenedBy }) => {
  await page.goto('/info')
  expect(await linkOpenedBy(() => lastLink(page).click())).toBe(LINKS.tracker)
})

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the guide is accessible in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme })
    await page.goto('/info')
    await expect(page.getByText('All times are New York time')).toBeVisible()
    await expect(lastLink(page)).toBeAttached()
    await expectAccessible(page)

    await page.getByRole('button', { name: 'Choose a spot' }).click()
    await expect(page.getByRole('radio', { checked: true })).toBeInViewport()
    await expectAccessible(page)
  })
}
