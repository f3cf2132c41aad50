// `UserData.notifications` holds each alert that the system accepted or the spectator was shown.
// A canceled one is struck out, so an entry whose time has come is an alert that fired.
import type { ScheduledNotification, UserData } from '../records'
import { MINUTE, type Instant } from '../time'

/** A time this much later than the one announced is news, and no longer jitter. */
export const NEW_TRIP_GAP = 15 * MINUTE

export function hasFired(
  ledger: UserData['notifications'],
  { id, dueAt }: ScheduledNotification,
  now: Instant,
): boolean {
  const isSameTrip = (entry: ScheduledNotification): boolean =>
    !dueAt || !entry.dueAt || dueAt - entry.dueAt < NEW_TRIP_GAP
  return ledger.some((entry) => entry.id === id && entry.fireAt <= now && isSameTrip(entry))
}

/** Gives the same data when there is no such entry, so that nothing is written. */
export function withoutEntryAfter(data: UserData, id: string, after: Instant): UserData {
  const kept = data.notifications.filter((entry) => entry.id !== id || entry.fireAt <= after)
  return kept.length < data.notifications.length ? { ...data, notifications: kept } : data
}

/** Replaces the entry that has not fired. A runner who has since been deleted gets none. */
export function withEntry(data: UserData, alert: ScheduledNotification, now: Instant): UserData {
  const { id, runnerId, kind, fireAt, dueAt } = alert
  if (!data.runners.some((runner) => runner.id === runnerId)) return data
  const others = withoutEntryAfter(data, id, now).notifications
  return { ...data, notifications: [...others, { id, runnerId, kind, fireAt, dueAt }] }
}
