import { useIsFocused } from '@react-navigation/native'
import { createContext, startTransition, useContext, useEffect, useMemo, useState } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { atlas } from '@/data/atlas'
import { makeFormat, type Format } from '@/domain/format'
import type { Runner } from '@/domain/records'
import { situationOf, type Situation } from '@/domain/situation'
import { useClockStore } from '@/stores/clockStore'
import { useDeviceStore } from '@/stores/deviceStore'
import { useData } from '@/stores/userDataStore'
import { present } from '@/utils/lists'

/** What a screen draws from, as of one instant. */
export interface Snapshot {
  situation: Situation
  runners: readonly Runner[]
  format: Format
}

/** Long enough for the screen in front to finish drawing. */
const CATCH_UP_MILLISECONDS = 400

export const SnapshotContext = createContext<Snapshot | undefined>(undefined)

export function useSnapshot(): Snapshot {
  return present(useContext(SnapshotContext), 'snapshot')
}

/** The same object until something in it changes, which `useScreenSnapshot` depends on. */
export function useLiveSnapshot(): Snapshot {
  const now = useClockStore((clock) => clock.now)
  const status = useDeviceStore((device) => device.locationStatus)
  const hour12 = useDeviceStore((device) => device.hour12)
  const runners = useData((data) => data.runners)
  const entries = useData(
    useShallow(({ sightings, stops, misses, settings, whereabouts }) => ({
      sightings,
      stops,
      misses,
      settings,
      whereabouts,
    })),
  )
  const { units } = entries.settings
  const format = useMemo(() => makeFormat({ hour12, units }), [hour12, units])
  return useMemo(
    () => ({ situation: situationOf(atlas, entries, now, status), runners, format }),
    [entries, now, status, runners, format],
  )
}

/** A covered screen follows a moment late, and gets nothing at first if it opens under another. */
export function useScreenSnapshot(): Snapshot | null {
  const isInFront = useIsFocused()
  const live = useLiveSnapshot()
  const [shown, setShown] = useState<Snapshot | null>(null)
  if (isInFront && shown !== live) setShown(live)
  useEffect(() => {
    if (shown === live) return
    const timer = setTimeout(() => startTransition(() => setShown(live)), CATCH_UP_MILLISECONDS)
    return () => clearTimeout(timer)
  }, [shown, live])
  return shown
}
