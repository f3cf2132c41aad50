import { percent, tenths } from '../lib/figures'
import { mean } from '../subway/collections'
import type { Visit } from './spectator'

export function shareOf(visits: readonly Visit[], ...outcomes: Visit['outcome'][]): number {
  return mean(visits.map(({ outcome }) => Number(outcomes.includes(outcome))))
}

export function countSightings(visits: readonly Visit[]): number {
  return visits.filter(({ outcome }) => outcome === 'seen').length
}

/** The trips for which the card gave a leave time, and so promised a sighting. */
export function timedTrips(visits: readonly Visit[]): Visit[] {
  return visits.filter(({ hadLeaveTime }) => hadLeaveTime)
}

/** One row of a table about some trips. */
export function tripFigures(visits: readonly Visit[]): Record<string, number> {
  if (visits.length === 0) return { trips: 0 }
  return {
    trips: visits.length,
    'missed %': percent(shareOf(visits, 'early', 'late')),
    'before arrival %': percent(shareOf(visits, 'early')),
    'after giving up %': percent(shareOf(visits, 'late')),
    'min at curb': tenths(mean(visits.map(({ minutesAtCurb }) => minutesAtCurb))),
  }
}
