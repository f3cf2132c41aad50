import { create } from 'zustand'
import type { Instant } from '@/domain/time'

/** The instant that everything on screen was worked out for. */
export const useClockStore = create<{ now: Instant }>(() => ({ now: Date.now() }))

/** Brings the screens up to the present, and gives it. */
export function tick(): Instant {
  const now = Date.now()
  useClockStore.setState({ now })
  return now
}
