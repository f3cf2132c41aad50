import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

/** Every timer, poll and watch hangs on this, so that none runs in a pocket. */
export function useInForeground(): boolean {
  // iOS is "inactive" behind a system prompt, where the screen still shows.
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background')
}
