import type { Atlas } from '../atlas'
import { planRunner } from '../plan'
import type { UserData } from '../records'
import { situationOf, type LocationStatus } from '../situation'
import { isMove } from '../spotPlan'
import type { Instant } from '../time'
import { withHeading } from './whereabouts'

/** Starts any trip under way afresh from the present origin, after the spectator has changed it. */
export function withTripRerouted(
  data: UserData,
  atlas: Atlas,
  now: Instant,
  status: LocationStatus,
): UserData {
  const situation = situationOf(atlas, data, now, status)
  const runner = data.runners.find(({ id }) => id === situation.heading?.runnerId)
  if (!runner) return data
  const move = planRunner(atlas, situation, runner)
    .spots.filter(isMove)
    .find(({ presence, state }) => presence === 'heading' && state === 'reachable')
  return move ? withHeading(data, runner.id, move, now) : data
}
