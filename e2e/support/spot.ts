import type { Page } from '@playwright/test'
import { at, someData } from '../../test/support/raceDay'
import { seed } from './seed'

/** Opens one of Maya's spots by its link, at 10:43 on race morning. */
export async function openSpot(page: Page, spotId: string, data = someData()): Promise<void> {
  await page.clock.install({ time: at('10:43') })
  await seed(page, data)
  await page.goto(`/runner/maya/spot/${spotId}`)
}
