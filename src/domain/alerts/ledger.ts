// `UserData.notifications` holds each alert that the system accepted or the spectator was shown.
// A canceled one is struck out, so an entry whose time has come is an alert that fired.
import type { ScheduledNotification, UserData } from '../records'
import { MINUTE, type Instant } from '../time'

/** A leave time this much later than the one announced is a new trip, and no longer jitter. */
export const NEW_TRIP_GAP = 15 * MINUTE

export function hasFired(
  ledger: UserData['notifications'],
  alert: ScheduledNotification,
  now: Instant,
): boolean {
  const entry = ledger.find(({ id }) => id === alert.id)
  if (!entry || entry.fireAt > now) return false
  return !alert.leaveBy || !entry.leaveBy || alert.leaveBy - entry.leaveBy < NEW_TRIP_GAP
}

/** Like `withEntry`, it gives the same data when nothing changes, so that nothing is written. */
export function withoutEntry(data: UserData, id: string): UserData {
  const notifications = data.notifications.filter((entry) => entry.id !== id)
  return notifications.length < data.notifications.length ? { ...data, notifications } : data
}

/** A runner who was deleted while the system was at work leaves no entry. */
export function withEntry(data: UserData, alert: ScheduledNotification): UserData {
  const { id, runnerId, kind, fireAt, leaveBy } = alert
  if (!data.runners.some((runner) => runner.id === runnerId)) return data
  const others = withoutEntry(data, id).notifications
  return { ...data, notifications: [...others, { id, runnerId, kind, fireAt, leaveBy }] }
}
