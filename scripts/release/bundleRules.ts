import type { Platform } from './exportApp'

/** In bytes: a phone's bundle as it is, and the website's JavaScript gzipped. */
export const BUDGETS: Record<Platform, number> = {
  ios: 5_400_000,
  android: 5_400_000,
  web: 850_000,
}

export interface Bundle {
  platform: Platform
  bytes: number
  /** As Expo's source maps name them: from the project's root, after a slash. */
  modules: string[]
}

const ROOT_MODULE = '/App.tsx'
const UNSHIPPED_MODULE = /^\/(test|dev|e2e)\//

/** The reasons why a bundle cannot be released. */
export function findFaults({ platform, bytes, modules }: Bundle): string[] {
  const excess = bytes - BUDGETS[platform]
  const faults = modules
    .filter((path) => UNSHIPPED_MODULE.test(path))
    .map((path) => `holds ${path}`)
  if (excess > 0) faults.push(`is ${excess} bytes over its budget`)
  // Were the maps to name modules another way, the check above would pass anything.
  if (!modules.includes(ROOT_MODULE)) faults.push(`has no ${ROOT_MODULE} in its source map`)
  return faults.map((fault) => `The ${platform} bundle ${fault}.`)
}
