import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs'
import { BlurView } from 'expo-blur'
import { useContext, type ReactNode } from 'react'
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native'
import { FLOATING_SHADOW, radius, space } from '@/constants/theme'
import { useBottomBarLayout } from '@/hooks/useBottomBars'
import { themedStyles } from '@/hooks/useColors'
import { useTextRoom } from '@/hooks/useTextRoom'
import { TabButtons } from './TabButtons'

/** Under this width, at normal text size, an icon no longer fits beside its label. */
const SIDE_BY_SIDE_WIDTH = 350

/** The dark glass pill that floats over a phone's screens. */
export function PillTabBar(props: BottomTabBarProps): ReactNode {
  const styles = useStyles()
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext)
  const reportBottomBar = useBottomBarLayout()
  const isRoomy = useTextRoom() >= SIDE_BY_SIDE_WIDTH

  function handleLayout(event: LayoutChangeEvent): void {
    setTabBarHeight?.(event.nativeEvent.layout.height)
    reportBottomBar(event)
  }

  return (
    <View
      onLayout={handleLayout}
      style={[styles.dock, { paddingBottom: Math.max(props.insets.bottom + space.xs, space.lg) }]}
    >
      <View style={styles.pill}>
        <BlurView tint="dark" style={[StyleSheet.absoluteFill, styles.blur]} />
        <View role="tablist" style={styles.tabs}>
          <TabButtons
            {...props}
            restingTone="onGlass"
            style={[styles.tab, isRoomy && styles.sideBySide]}
          />
        </View>
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  dock: {
    position: 'absolute',
    left: 20,
    right: 20,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: { width: '100%', maxWidth: 420, borderRadius: radius.pill, boxShadow: FLOATING_SHADOW },
  blur: { borderRadius: radius.pill, overflow: 'hidden' },
  tabs: {
    flexDirection: 'row',
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    backgroundColor: colors.glass,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    outlineColor: colors.onGlass,
  },
  sideBySide: { flexDirection: 'row', gap: 6 },
}))
