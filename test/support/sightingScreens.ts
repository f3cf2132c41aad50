// What the screen tests of sightings and splits share.
import { screen } from '@testing-library/react-native'
import { storage } from '@/services/storage'
import { currentData } from '@/stores/dataStore'
import { launchApp, tap } from '../setup/harness'
import { at, someData } from './raceDay'

const route = ['Dashboard', { runnerId: 'maya' }]

export const openDashboard = (clock, records) =>
  launchApp({ data: someData(records), now: typeof clock === 'string' ? at(clock) : clock, route })

export async function restart() {
  const data = await storage.read()
  screen.unmount()
  await launchApp({ data, route })
}

export const sawThem = () => tap(/^I saw them pass here/)

/** The time saved for each spot or mark. */
export const saved = () =>
  Object.fromEntries(currentData().sightings.map(({ spotId, seenAt }) => [spotId, seenAt]))

export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen()
