// Compares the wanted alerts with the system's, and says what to do next: one step each at most.
import type { UserData } from '../records'
import { SECOND, type Instant } from '../time'
import { hasFired } from './ledger'
import type { PendingAlert, RunnerAlert } from './types'
import type { WantedAlerts } from './wanted'

/** So close to its time, an alert might fire before a call to set, move or cancel it ends. */
const IMMINENT = 5 * SECOND
/** The system still holds it this long after its time, as Android does with an inexact alarm. */
const OVERDUE = 20 * SECOND

export type Step =
  /** The ledger's entries up to `firedUntil` are earlier trips, and stay. */
  | { kind: 'cancel'; id: string; firedUntil: Instant }
  | { kind: 'schedule' | 'show'; alert: RunnerAlert }

export interface SystemState {
  pending: readonly PendingAlert[]
  /** When the list was asked for. The app may have been suspended since. */
  listedAt: Instant
  /** How many alerts it will hold for later: none without permission. */
  capacity: number
}

const isSame = (a: PendingAlert, b: PendingAlert): boolean =>
  a.fireAt === b.fireAt && a.title === b.title && a.body === b.body

/** With `renew`, alerts that look right are set again too. */
export function nextSteps(
  { alerts, awaitsLocation, isUnconfirmed }: WantedAlerts,
  { pending, listedAt, capacity }: SystemState,
  ledger: UserData['notifications'],
  now: Instant,
  renew: boolean,
): Step[] {
  const isDue = ({ fireAt }: { fireAt: Instant }): boolean => fireAt <= now + IMMINENT
  const isOverdue = ({ fireAt }: PendingAlert): boolean => fireAt <= listedAt - OVERDUE
  const held = new Map(pending.map((alert) => [alert.id, alert]))
  const booked = new Set([...pending, ...ledger.filter(({ fireAt }) => fireAt > now)].map(toId))
  const untouched = new Set([
    ...pending.filter((alert) => isDue(alert) && !isOverdue(alert)).map(toId),
    ...ledger.filter(({ kind }) => kind === 'leave' && awaitsLocation && capacity > 0).map(toId),
  ])

  const owed = alerts.filter((alert) => !untouched.has(alert.id) && !hasFired(ledger, alert, now))
  const ahead = owed.filter((alert) => !isDue(alert)).slice(0, capacity)
  const kept = new Set([...untouched, ...ahead.map(toId)])
  const moved = ahead.filter((alert) => {
    const before = held.get(alert.id)
    return before && (renew || !isSame(before, alert))
  })
  // What must wait for a cancellation, to make room or so as not to fire twice, is a later step.
  const added = ahead
    .filter(({ id }) => !held.has(id))
    .slice(0, Math.max(0, capacity - pending.length))
  const due = owed.filter(
    (alert) => isDue(alert) && !booked.has(alert.id) && !(isUnconfirmed && alert.kind === 'leave'),
  )

  const cancel = (id: string): Step => {
    const heldFor = held.get(id)?.fireAt ?? Infinity
    return { kind: 'cancel', id, firedUntil: Math.min(now, heldFor - 1) }
  }
  return [
    ...[...booked].filter((id) => !kept.has(id)).map(cancel),
    ...due.map((alert): Step => ({ kind: 'show', alert: { ...alert, fireAt: now } })),
    ...[...moved, ...added].map((alert): Step => ({ kind: 'schedule', alert })),
  ]
}

function toId({ id }: { id: string }): string {
  return id
}
