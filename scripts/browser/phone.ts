// The release web build in a phone-sized Chromium, for the benchmark and the screenshots.
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test'
import sirv from 'sirv'
import type { UserData } from '@/domain/records'
import { launchOptions } from '../../e2e/support/browser'
import { seed } from '../../e2e/support/seed'
import { FOLDERS } from '../release/exportApp'

/** Gives a blank page on a phone that already holds the data. */
export type NewPhone = (data: UserData, options?: BrowserContextOptions) => Promise<Page>

export async function withPhones(job: (newPhone: NewPhone) => Promise<void>): Promise<void> {
  const server = createServer(sirv(FOLDERS.web, { single: true })).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const browser = await chromium.launch(launchOptions())
  try {
    await job(async (data, options) => {
      const phone = await browser.newContext({
        baseURL: `http://localhost:${(server.address() as AddressInfo).port}`,
        viewport: { width: 390, height: 844 },
        isMobile: true,
        hasTouch: true,
        locale: 'en-US',
        timezoneId: 'America/New_York',
        ...options,
      })
      const page = await phone.newPage()
      await seed(page, data)
      return page
    })
  } finally {
    await browser.close()
    server.close()
  }
}
