// What the screen tests of sightings and splits share.
import { currentData } from '@/stores/userDataStore'
import { tap } from '../setup/harness'
import { openDashboard as openWithData } from './dashboardScreens'
import { at, someData } from './raceDay'

export { expectText, restart } from './dashboardScreens'

export const openDashboard = (clock, records) =>
  openWithData(typeof clock === 'string' ? at(clock) : clock, someData(records))

export const sawThem = () => tap(/^I saw them pass here/)

/** The time saved for each spot or mark. */
export const saved = () =>
  Object.fromEntries(currentData().sightings.map(({ spotId, seenAt }) => [spotId, seenAt]))
