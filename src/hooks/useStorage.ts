import { useEffect } from 'react'
import { useStore } from 'zustand'
import { watchOtherTabs } from '@/services/otherTabs'
import type { StorageProblem } from '@/stores/dataKeeper'
import { keeper } from '@/stores/userDataStore'

export type { StorageProblem }

/** Reads the stored data, and says when the app can be shown. */
export function useLoadedData(): boolean {
  useEffect(() => {
    void keeper.load()
    return watchOtherTabs(() => void keeper.load())
  }, [])
  return useStore(keeper.store, ({ loaded }) => loaded)
}

export function useStorageProblem(): {
  problem: StorageProblem | null
  retry: () => void
  dismiss: () => void
} {
  return {
    problem: useStore(keeper.store, ({ problem }) => problem),
    retry: () => void keeper.retry(),
    dismiss: () => keeper.store.setState({ problem: null }),
  }
}
