import { useWindowDimensions } from 'react-native'
import { SIDEBAR_BREAKPOINT } from '@/constants/theme'

/** Whether the tabs are a sidebar, which already shows the wordmark. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= SIDEBAR_BREAKPOINT
}
