import { useEffect, useState } from 'react'

export const DOUBLE_TAP_MILLISECONDS = 500

interface DoubleTapGuard {
  /** True for a moment after a guarded tap. */
  isGuarding: boolean
  guarded: <Args extends unknown[]>(action: (...args: Args) => void) => (...args: Args) => void
}

/** For buttons that give way to others, where a second tap would land on whatever came next. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const [isGuarding, setGuarding] = useState(false)
  useEffect(() => {
    if (!isGuarding) return
    const timer = setTimeout(() => setGuarding(false), DOUBLE_TAP_MILLISECONDS)
    return () => clearTimeout(timer)
  }, [isGuarding])
  const guarded: DoubleTapGuard['guarded'] =
    (action) =>
    (...args) => {
      setGuarding(true)
      action(...args)
    }
  return { isGuarding, guarded }
}
