import { atlas } from '@/data/atlas'
import { situationOf, type Situation } from '@/domain/situation'
import { tick } from './clockStore'
import { useDeviceStore } from './deviceStore'
import { currentData } from './userDataStore'

/** The situation at the present instant, for an action. Screens take theirs from `useSituation`. */
export function currentSituation(): Situation {
  return situationOf(atlas, currentData(), tick(), useDeviceStore.getState().locationStatus)
}
