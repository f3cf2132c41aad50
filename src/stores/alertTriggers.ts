// When alerts are worked out again. Each function starts watching, and gives the way to stop.
import { shallow } from 'zustand/shallow'
import { MINUTE } from '@/domain/time'
import { deferred } from '@/utils/deferred'
import { reconciler, rehearseAlerts } from './alertStore'
import { useClockStore } from './clockStore'
import type { DataState } from './dataKeeper'
import { useDeviceStore } from './deviceStore'
import { keeper, useData } from './userDataStore'

/** Milliseconds for the screen to answer a tap before any alert is worked out. */
export const PAINT_FIRST = 200

/** Leaves out the ledger, which the reconciler writes itself. */
const inputsOf = ({ data, problem }: DataState): object => ({
  ...data,
  notifications: null,
  isUnread: problem === 'read-failed',
})

export function followRealDay(): () => void {
  const { request, flush } = deferred(() => reconciler.reconcile(), PAINT_FIRST)
  const stopData = keeper.store.subscribe((state, before) => {
    if (!shallow(inputsOf(state), inputsOf(before))) request()
  })
  const stopDevice = useDeviceStore.subscribe(request)

  // Every alert is due on a whole minute.
  let timer: ReturnType<typeof setTimeout>
  const awaitMinute = (): void => {
    timer = setTimeout(onTheMinute, MINUTE - (Date.now() % MINUTE))
  }
  const onTheMinute = (): void => {
    awaitMinute()
    void reconciler.reconcile()
  }
  awaitMinute()

  return () => {
    stopData()
    stopDevice()
    clearTimeout(timer)
    // The phone may be locked the instant after a tap.
    flush()
  }
}

export function followRehearsal(): () => void {
  const { request, flush } = deferred(rehearseAlerts, PAINT_FIRST)
  const stopClock = useClockStore.subscribe(request)
  const stopData = useData.subscribe(request)
  request()
  return () => {
    stopClock()
    stopData()
    request()
    flush()
  }
}
