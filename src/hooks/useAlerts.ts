import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import type { RunnerAlert } from '@/domain/alerts/types'
import {
  dismissBanners,
  reconciler,
  sendTestAlert,
  useRehearsalAlerts,
  type AlertLists,
} from '@/stores/alertStore'
import { useIsRehearsing } from './useRehearsal'

function useAlertList(name: keyof AlertLists): readonly RunnerAlert[] {
  const pick = (lists: AlertLists): readonly RunnerAlert[] => lists[name]
  const real = useStore(reconciler.store, useShallow(pick))
  const pretend = useRehearsalAlerts(useShallow(pick))
  return useIsRehearsing() ? pretend : real
}

export function useAlertBanners(): {
  banners: readonly RunnerAlert[]
  dismiss: (alerts: readonly RunnerAlert[]) => void
} {
  return { banners: useAlertList('banners'), dismiss: dismissBanners }
}

export function useUpcomingAlerts(): { upcoming: readonly RunnerAlert[]; sendTest: () => void } {
  return { upcoming: useAlertList('upcoming'), sendTest: sendTestAlert }
}
