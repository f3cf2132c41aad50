// The one function that says which alerts the spectator should get.
import type { Atlas } from '../atlas'
import { finishRange } from '../forecast'
import { makeFormat, type Format } from '../format'
import { planRunner, type RunnerPlan } from '../plan'
import type { UserData } from '../records'
import { situationOf, type LocationStatus, type Situation } from '../situation'
import { floorMinute, roundMinute, type Instant } from '../time'
import { departuresOf, type Departure } from './departures'
import type { RunnerAlert } from './types'
import { finishWords, leaveWords } from './words'

export interface Device {
  locationStatus: LocationStatus
  hour12: boolean
}

export interface WantedAlerts {
  /** Soonest first. One whose time has gone stays while its advice holds. */
  alerts: RunnerAlert[]
  /** While a first position is being found, nothing can be said about leave alerts. */
  awaitsLocation: boolean
  /** They count from a position that is being checked, and may call someone off the curb. */
  isUnconfirmed: boolean
}

/** Stands in for a runner's id in the test alert. */
export const NOBODY = 'nobody'

export function testAlert(now: Instant): RunnerAlert {
  return {
    id: 'test',
    runnerId: NOBODY,
    kind: 'leave',
    fireAt: now,
    title: 'This is a test alert',
    body: 'On race day it says when to leave, where to go and which train to take.',
  }
}

function leaveAlert(atlas: Atlas, departure: Departure, format: Format): RunnerAlert {
  const { runner, spot, journey, fireAt } = departure
  return {
    id: `${runner.id}:leave:${spot.id}`,
    runnerId: runner.id,
    kind: 'leave',
    fireAt,
    dueAt: journey.leaveBy,
    ...leaveWords(atlas, departure, format),
  }
}

function finishAlerts(plan: RunnerPlan, format: Format): RunnerAlert[] {
  const { earliest, latest } = finishRange(plan.progress)
  if (floorMinute(plan.now) > roundMinute(latest)) return []
  const runnerId = plan.runner.id
  const fireAt = roundMinute(earliest)
  const words = finishWords(plan, format)
  return [{ id: `${runnerId}:finish`, runnerId, kind: 'finish', fireAt, dueAt: fireAt, ...words }]
}

/** With no position today and no station picked, an alert from the last position beats none. */
function bestSituation(
  atlas: Atlas,
  data: UserData,
  now: Instant,
  status: LocationStatus,
): Situation {
  const situation = situationOf(atlas, data, now, status)
  const isLost = situation.origin.kind === 'none' && status === 'unavailable'
  return isLost && data.whereabouts.fix ? situationOf(atlas, data, now, 'searching') : situation
}

export function wantedAlerts(
  atlas: Atlas,
  data: UserData,
  now: Instant,
  { locationStatus, hour12 }: Device,
): WantedAlerts {
  const situation = bestSituation(atlas, data, now, locationStatus)
  const { origin, settings } = situation
  const format = makeFormat({ hour12, units: settings.units })
  const plans = data.runners
    .map((runner) => planRunner(atlas, situation, runner))
    .filter(({ hero }) => hero.kind !== 'finished')
  const alerts = [
    ...departuresOf(atlas, situation, plans).map((each) => leaveAlert(atlas, each, format)),
    ...(settings.finishAlert ? plans.flatMap((plan) => finishAlerts(plan, format)) : []),
  ]
  return {
    alerts: alerts.sort((a, b) => a.fireAt - b.fireAt),
    awaitsLocation: origin.kind === 'none' && origin.reason === 'searching',
    isUnconfirmed: locationStatus === 'searching' && data.whereabouts.fix !== null,
  }
}
