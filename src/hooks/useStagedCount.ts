import { startTransition, useEffect, useState } from 'react'

/** Counts from 1 to `total`, a frame at a time, so that a long page mounts without blocking taps. */
export function useStagedCount(total: number): number {
  const [count, setCount] = useState(1)
  useEffect(() => {
    if (count >= total) return
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + 1)))
    return () => cancelAnimationFrame(frame)
  }, [count, total])
  return count
}
