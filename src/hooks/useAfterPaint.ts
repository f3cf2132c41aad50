// useDeferredValue starts its work at once, which holds up the very frame that should come first.
import { useIsFocused } from '@react-navigation/native'
import { startTransition, useEffect, useState } from 'react'

function afterPaint(update: () => void): () => void {
  const frame = requestAnimationFrame(() => startTransition(update))
  return () => cancelAnimationFrame(frame)
}

/** The value as of the last frame, for the parts of a screen that can wait. Null at first. */
export function useAfterPaint<T>(value: T): T | null {
  const [painted, setPainted] = useState<T | null>(null)
  useEffect(() => afterPaint(() => setPainted(value)), [value])
  return painted
}

/** Counts from 1 to `total`, a frame at a time while its screen is in front, to mount a long page. */
export function useStagedCount(total: number): number {
  const [count, setCount] = useState(1)
  const isGrowing = useIsFocused() && count < total
  useEffect(
    () => (isGrowing ? afterPaint(() => setCount(count + 1)) : undefined),
    [count, isGrowing],
  )
  return count
}
