import { useInternetReachable } from '@/services/network'

/** False until the phone says otherwise, so that nothing waits on a network that may be absent. */
export function useOnline(): boolean {
  return useInternetReachable() === true
}
