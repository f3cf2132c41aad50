import type { FinishSpans } from '@/domain/guide/waveCrowds'
import type { Fact } from './types'

/** The finish times, in hours, that stand for a wave's crowd and for its middle. */
export const CROWD_HOURS: FinishSpans = { whole: [3, 6], middle: [4, 5] }

export const LATER_START: Fact = {
  symbol: 'clock',
  title: 'They may start later',
  text: 'Runners can drop back to a later wave or corral, but never move up.',
}
