import { SECTIONS } from '@/data/guide/sections'
import { launchApp, wait } from '../setup/harness'
import { JANUARY, someData } from './raceDay'

const FRAME = 20

/** Opens Race info, and waits for every section to mount. */
export async function openGuide({ now = JANUARY, params = undefined, ...records } = {}) {
  await launchApp({ data: someData(records), now, route: ['Tabs', { screen: 'RaceInfo', params }] })
  for (let frames = 0; frames < SECTIONS.length; frames++) await wait(FRAME)
}
