import { create } from 'zustand'
import { atlas } from '@/data/atlas'
import { hasFired, withEntry } from '@/domain/alerts/ledger'
import type { RunnerAlert } from '@/domain/alerts/types'
import { NOBODY, testAlert, wantedAlerts, type WantedAlerts } from '@/domain/alerts/wanted'
import type { UserData } from '@/domain/records'
import type { Instant } from '@/domain/time'
import { notifier } from '@/services/notifier/notifier'
import { AlertReconciler, type AlertState } from './alertReconciler'
import { isRehearsing, useClockStore } from './clockStore'
import { useDeviceStore } from './deviceStore'
import { currentData, edit, keeper } from './userDataStore'

const wanted = (data: UserData, now: Instant): WantedAlerts =>
  wantedAlerts(atlas, data, now, useDeviceStore.getState())

/** The real alerts. They follow the saved data and the real clock, in a rehearsal too. */
export const reconciler = new AlertReconciler(notifier, keeper, wanted)

export type AlertLists = Pick<AlertState, 'upcoming' | 'banners'>

/** A rehearsal's alerts, which never reach the system. */
export const useRehearsalAlerts = create<AlertLists>(() => ({ upcoming: [], banners: [] }))

/**
 * Shows whatever is due at the pretend time, however the clock got there. The copy's ledger holds
 * only what was dismissed, and moving the clock back takes that back.
 */
export function rehearseAlerts(): void {
  if (!isRehearsing()) return useRehearsalAlerts.setState(useRehearsalAlerts.getInitialState())
  const data = currentData()
  const { now } = useClockStore.getState()
  const owed = wanted(data, now).alerts.filter((each) => !hasFired(data.notifications, each, now))
  useRehearsalAlerts.setState(({ banners }) => ({
    upcoming: owed.filter(({ fireAt }) => fireAt > now),
    banners: [
      ...owed.filter(({ fireAt }) => fireAt <= now),
      ...banners.filter(({ runnerId }) => runnerId === NOBODY),
    ],
  }))
}

function replaceRehearsalBanners(ids: readonly string[], added: readonly RunnerAlert[]): void {
  useRehearsalAlerts.setState(({ banners }) => ({
    banners: [...banners.filter(({ id }) => !ids.includes(id)), ...added],
  }))
}

export function dismissBanners(alerts: readonly RunnerAlert[]): void {
  const ids = alerts.map(({ id }) => id)
  if (!isRehearsing()) return reconciler.dismiss(ids)
  edit((data, now) =>
    alerts.reduce((noted, alert) => withEntry(noted, { ...alert, fireAt: now }, now), data),
  )
  replaceRehearsalBanners(ids, [])
}

export function sendTestAlert(): void {
  const alert = testAlert(Date.now())
  if (isRehearsing()) replaceRehearsalBanners([alert.id], [alert])
  else void reconciler.show(alert)
}
