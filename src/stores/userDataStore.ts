import { create } from 'zustand'
import type { UserData } from '@/domain/records'
import type { Instant } from '@/domain/time'
import { storage } from '@/services/storage'
import { isRehearsing, tick } from './clockStore'
import { DataKeeper } from './dataKeeper'

/** The real data, which is saved. */
export const keeper = new DataKeeper(storage)

/** The data that screens show: the real data or, in a rehearsal, a copy that is never saved. */
export const useData = create<UserData>(() => keeper.store.getState().data)

export const currentData = useData.getState

keeper.store.subscribe(({ data }) => {
  if (!isRehearsing()) useData.setState(data, true)
})

/** Applies an edit that does not read the time, and leaves alone whatever is drawn from the clock. */
export function editTimeless(change: (data: UserData) => UserData): void {
  if (isRehearsing()) useData.setState(change, true)
  else keeper.change(change)
}

/** Applies one of the domain's edits at the present instant. */
export function edit(change: (data: UserData, now: Instant) => UserData): void {
  const now = tick()
  editTimeless((data) => change(data, now))
}
