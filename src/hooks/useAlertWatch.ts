import { useEffect } from 'react'
import { NOBODY } from '@/domain/alerts/wanted'
import { notifier } from '@/services/notifier/notifier'
import { reconciler } from '@/stores/alertStore'
import { followRealDay, followRehearsal } from '@/stores/alertTriggers'
import { closeOverlays } from '@/stores/overlayStore'
import { useInForeground } from './useInForeground'
import { useIsRehearsing } from './useRehearsal'

/** Keeps the alerts in step with the plan. */
export function useAlertWatch(): void {
  const inForeground = useInForeground()
  const isRehearsing = useIsRehearsing()
  // A phone fires what was set ahead. A hidden browser tab has to keep the time itself.
  const isAwake = inForeground || notifier.capacity === 0

  useEffect(() => () => reconciler.store.setState(reconciler.store.getInitialState()), [])
  useEffect(() => {
    if (inForeground) void reconciler.renew()
  }, [inForeground])
  useEffect(() => (isAwake ? followRealDay() : undefined), [isAwake])
  useEffect(() => (isRehearsing ? followRehearsal() : undefined), [isRehearsing])
}

/** Reports the runner of each system alert that is tapped, from a cold start too. */
export function useAlertTaps(onOpen: (runnerId: string) => void): void {
  useEffect(
    () =>
      notifier.watchTaps((runnerId) => {
        if (!runnerId || runnerId === NOBODY) return
        closeOverlays()
        onOpen(runnerId)
      }),
    [onOpen],
  )
}
