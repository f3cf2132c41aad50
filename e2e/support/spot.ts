import type { Page } from '@playwright/test'
import { toStoredText } from '@/domain/storedData'
import { at, someData } from '../../test/support/raceDay'

/** Opens one of Maya's spots by its link, at 10:43 on race morning. */
export async function openSpot(page: Page, spotId: string, data = someData()): Promise<void> {
  await page.clock.install({ time: at('10:43') })
  await page.addInitScript((text) => {
    localStorage['cheerstop/data'] ??= text
  }, toStoredText(data))
  await page.goto(`/runner/maya/spot/${spotId}`)
}
