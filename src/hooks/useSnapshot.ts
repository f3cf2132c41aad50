import { useIsFocused } from '@react-navigation/native'
import {
  createContext,
  startTransition,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react'
import { latestSnapshot, watchSnapshot, type Snapshot } from '@/stores/snapshot'
import { deferred } from '@/utils/deferred'
import { present } from '@/utils/lists'

export type { Snapshot }

/** Long enough for the screen in front to finish drawing. */
const CATCH_UP_MILLISECONDS = 400

export const SnapshotContext = createContext<Snapshot | undefined>(undefined)

export function useSnapshot(): Snapshot {
  return present(useContext(SnapshotContext), 'snapshot')
}

export function useLiveSnapshot(): Snapshot {
  return useSyncExternalStore(watchSnapshot, latestSnapshot)
}

/** Hands over the snapshot now and after each change, a moment late. Gives the way to stop. */
function followLate(show: (snapshot: Snapshot) => void): () => void {
  const catchUp = (): void => startTransition(() => show(latestSnapshot()))
  const { request, cancel } = deferred(catchUp, CATCH_UP_MILLISECONDS)
  request()
  const stop = watchSnapshot(request)
  return () => {
    stop()
    cancel()
  }
}

/** A covered screen follows a moment late, and gets nothing at first if it opens under another. */
export function useScreenSnapshot(): Snapshot | null {
  const isInFront = useIsFocused()
  const live = useSyncExternalStore(watchSnapshot, () => (isInFront ? latestSnapshot() : null))
  const [shown, setShown] = useState(live)
  if (live && shown !== live) setShown(live)
  useEffect(() => (isInFront ? undefined : followLate(setShown)), [isInFront])
  return shown
}
