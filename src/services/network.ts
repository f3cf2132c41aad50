import { useNetworkState } from 'expo-network'

/** Undefined until the phone has answered. */
export function useInternetReachable(): boolean | undefined {
  return useNetworkState().isInternetReachable
}
