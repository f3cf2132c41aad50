import type { Page } from '@playwright/test'
import type { UserData } from '@/domain/records'
import { toStoredText } from '@/domain/storedData'

/** Gives the browser saved data. A reload keeps whatever the app has saved since. */
export async function seed(page: Page, data: UserData): Promise<void> {
  await page.context().addInitScript((text) => {
    if (location.host) localStorage['cheerstop/data'] ??= text
  }, toStoredText(data))
}
