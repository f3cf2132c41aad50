import { useEffect } from 'react'
import { MINUTE, type Instant } from '@/domain/time'
import { usesHour12 } from '@/services/clockStyle'
import { tick } from '@/stores/clockStore'
import { useDeviceStore } from '@/stores/deviceStore'
import { useInForeground } from './useInForeground'
import { useSnapshot } from './useSnapshot'

export function useNow(): Instant {
  return useSnapshot().situation.now
}

/** Moves the clock on each minute, and on each return to the app. */
export function useRunningClock(): void {
  const inForeground = useInForeground()
  useEffect(() => {
    if (!inForeground) return
    useDeviceStore.setState({ hour12: usesHour12() })
    let timer: ReturnType<typeof setTimeout>
    const onTheMinute = (): void => {
      timer = setTimeout(onTheMinute, MINUTE - (tick() % MINUTE))
    }
    onTheMinute()
    return () => clearTimeout(timer)
  }, [inForeground])
}
