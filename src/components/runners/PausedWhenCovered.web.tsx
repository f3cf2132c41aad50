import { useIsFocused } from '@react-navigation/native'
import { Activity, useEffect, useState } from 'react'
import type { Wrapper } from './PausedWhenCovered'

/** On a covered page every row measures zero, and FlashList would mount them all to fill it. */
export const PausedWhenCovered: Wrapper = ({ children }) => {
  const isFocused = useIsFocused()
  const [wasFocused, setWasFocused] = useState(isFocused)
  // Pausing waits for the next screen to paint. It is no transition, so that it beats the measuring.
  useEffect(() => {
    const frame = requestAnimationFrame(() => setWasFocused(isFocused))
    return () => cancelAnimationFrame(frame)
  }, [isFocused])
  return <Activity mode={isFocused || wasFocused ? 'visible' : 'hidden'}>{children}</Activity>
}
