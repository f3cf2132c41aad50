import type { ArrivalsSource } from '@/domain/arrivals'

/** The app calls no transit feed. */
const noFeed: ArrivalsSource = {
  available: false,
  getArrivals: async () => [],
  getAlerts: async () => [],
}

export const arrivalsSource: ArrivalsSource =
  process.env.EXPO_PUBLIC_ARRIVALS === 'standin'
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports, import/no-restricted-paths -- Unlike an import, this drops out of every other build.
      require('../../test/standin/arrivals').standInSource
    : noFeed
