import type { UserData } from '@/domain/records'
import type { Instant } from '@/domain/time'
import { storage } from '@/services/storage'
import { useStore } from 'zustand'
import { tick } from './clockStore'
import { DataKeeper } from './dataKeeper'

export const keeper = new DataKeeper(storage)

export function useData<T>(select: (data: UserData) => T): T {
  return useStore(keeper.store, ({ data }) => select(data))
}

export function currentData(): UserData {
  return keeper.store.getState().data
}

/** Applies one of the domain's edits at the present instant, and saves the result. */
export function edit(change: (data: UserData, now: Instant) => UserData): void {
  const now = tick()
  keeper.change((data) => change(data, now))
}
