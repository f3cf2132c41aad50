import { createContext, useContext } from 'react'
import type { Format } from '@/domain/format'
import { MINUTE, newYorkOffset } from '@/domain/time'
import { useClockStore } from '@/stores/clockStore'
import { present } from '@/utils/lists'

/** Apart from the rest of the snapshot, which changes every minute. */
export const FormatContext = createContext<Format | undefined>(undefined)

export function useFormat(): Format {
  return present(useContext(FormatContext), 'format')
}

/** Whether the phone's clock reads differently from the New York times on screen. */
export function useIsAwayFromNewYork(): boolean {
  return useClockStore(
    ({ now }) => -new Date(now).getTimezoneOffset() * MINUTE !== newYorkOffset(now),
  )
}
