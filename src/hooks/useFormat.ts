import { useMemo } from 'react'
import { makeFormat, type Format } from '@/domain/format'
import { MINUTE, newYorkOffset } from '@/domain/time'
import { useClockStore } from '@/stores/clockStore'
import { useDeviceStore } from '@/stores/deviceStore'
import { useData } from '@/stores/userDataStore'

export function useFormat(): Format {
  const hour12 = useDeviceStore((device) => device.hour12)
  const units = useData(({ settings }) => settings.units)
  return useMemo(() => makeFormat({ hour12, units }), [hour12, units])
}

/** Whether the phone's clock reads differently from the New York times on screen. */
export function useIsAwayFromNewYork(): boolean {
  return useClockStore(
    ({ now }) => -new Date(now).getTimezoneOffset() * MINUTE !== newYorkOffset(now),
  )
}
