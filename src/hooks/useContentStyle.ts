import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { space } from '@/constants/theme'

interface ContentStyle {
  paddingHorizontal: number
  paddingBottom: number
}

/** A list's `contentContainerStyle`: the page margins, and room for the tab bar or the home bar. */
export function useContentStyle(): ContentStyle {
  const tabBar = useContext(BottomTabBarHeightContext) ?? 0
  const { bottom } = useSafeAreaInsets()
  return { paddingHorizontal: space.lg, paddingBottom: Math.max(tabBar, bottom) + space.lg }
}
