// After a tap that changes what is under the finger, a second one would land on whatever came next.
import { create } from 'zustand'

const DOUBLE_TAP_MILLISECONDS = 500

const useGuard = create<{ timer?: ReturnType<typeof setTimeout> }>(() => ({}))

/** Has the screens ignore taps for a moment. */
export function guardTaps(): void {
  clearTimeout(useGuard.getState().timer)
  const timer = setTimeout(() => useGuard.setState({ timer: undefined }), DOUBLE_TAP_MILLISECONDS)
  useGuard.setState({ timer })
}

export function guarded<Args extends unknown[]>(
  action: (...args: Args) => void,
): (...args: Args) => void {
  return (...args) => {
    guardTaps()
    action(...args)
  }
}

export function useIsGuarding(): boolean {
  return useGuard(({ timer }) => timer !== undefined)
}
