import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { Column, Wordmark } from '@/components/shared'
import { radius, space } from '@/constants/theme'
import { themedStyles } from '@/hooks/useColors'
import { TabButtons } from './TabButtons'

/** The tabs of a wide window. */
export function SideTabBar(props: BottomTabBarProps): ReactNode {
  const styles = useStyles()
  return (
    <Column gap="xl" style={styles.sidebar}>
      <Wordmark />
      <Column role="tablist" gap="xs">
        <TabButtons {...props} restingTone="text" style={styles.tab} />
      </Column>
    </Column>
  )
}

const useStyles = themedStyles((colors) => ({
  sidebar: { width: 216, padding: space.lg, borderRightWidth: 1, borderColor: colors.border },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
}))
