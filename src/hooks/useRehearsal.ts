import { useEffect } from 'react'
import { whyNoRehearsal, type RehearsalSpan } from '@/domain/rehearsal'
import { floorMinute, isRaceDay, MINUTE, nextRaceYear, SECOND, type Instant } from '@/domain/time'
import { useClockStore } from '@/stores/clockStore'
import { endRehearsal, setRehearsalTime, startRehearsal } from '@/stores/rehearsal'
import { useInForeground } from './useInForeground'
import { useRunners } from './usePlan'

/** Slow enough to tap while a runner's range goes by. */
const PRETEND_MINUTE = SECOND / 2

export function useIsRehearsing(): boolean {
  return useClockStore(({ rehearsal }) => rehearsal !== null)
}

export function useRehearsalOffer(): {
  obstacle: ReturnType<typeof whyNoRehearsal>
  start: () => void
} {
  const runners = useRunners()
  return {
    obstacle: useClockStore(({ now }) => whyNoRehearsal(runners, now)),
    start: startRehearsal,
  }
}

interface RehearsalControls extends RehearsalSpan {
  now: Instant
  playing: boolean
  playOrPause: () => void
  scrubTo: (at: Instant) => void
  end: () => void
}

/** Runs the pretend clock. Gives null outside a rehearsal. */
export function useRehearsalClock(): RehearsalControls | null {
  const { now, rehearsal } = useClockStore()
  const isRunning = useInForeground() && rehearsal?.playing

  useEffect(() => {
    if (!isRunning) return
    const step = (): void =>
      setRehearsalTime(floorMinute(useClockStore.getState().now) + MINUTE, true)
    const timer = setInterval(step, PRETEND_MINUTE)
    return () => clearInterval(timer)
  }, [isRunning])

  // One that was left open the night before gives way to the real race.
  useEffect(() => {
    if (isRaceDay(nextRaceYear(now), Date.now())) endRehearsal()
  }, [now])

  if (!rehearsal) return null
  return {
    ...rehearsal,
    now,
    playOrPause: () =>
      setRehearsalTime(now < rehearsal.until ? now : rehearsal.from, !rehearsal.playing),
    scrubTo: (at) => setRehearsalTime(at, false),
    end: endRehearsal,
  }
}
