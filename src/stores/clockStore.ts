import { create } from 'zustand'
import type { RehearsalSpan } from '@/domain/rehearsal'
import type { Instant } from '@/domain/time'

interface ClockState {
  /** The instant of the last tick. */
  now: Instant
  /** While this is set, `now` is a pretend time on race day. */
  rehearsal: (RehearsalSpan & { playing: boolean }) | null
}

export const useClockStore = create<ClockState>(() => ({ now: Date.now(), rehearsal: null }))

export function isRehearsing(): boolean {
  return useClockStore.getState().rehearsal !== null
}

/** Brings the screens up to the present, and gives it. */
export function tick(): Instant {
  // A paused rehearsal still moves a millisecond, so that of two taps the second is the newer.
  const now = isRehearsing() ? useClockStore.getState().now + 1 : Date.now()
  useClockStore.setState({ now })
  return now
}
