import { launchApp, wait } from '../setup/harness'
import { at, someData } from './raceDay'

/** Opens Settings, and lets the whole page and the alerts settle. */
export async function openSettings(data = someData(), now = at('8:00')) {
  await launchApp({ data, now, route: ['Tabs', { screen: 'Settings' }] })
  await wait(1000)
}
