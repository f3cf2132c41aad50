import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FLOATING_SHADOW, space } from '@/constants/theme'
import { scaleLimits } from '@/constants/typeScale'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import { useTallestBottomBar } from '@/hooks/useBottomBars'
import { themedStyles } from '@/hooks/useColors'
import { useFeedback, useShownToast } from '@/hooks/useFeedback'
import { Text } from './Text'
import { TextLink } from './TextLink'

/** Shows the current toast: above the footer or tab bar, or at the top while a sheet is open. */
export function Toast({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const styles = useStyles()
  const latest = useShownToast()
  // It waits for the screen to show what it confirms, but leaves at once.
  const toast = useAfterPaint(latest) === latest ? latest : null
  const { dismissToast } = useFeedback()
  const insets = useSafeAreaInsets()
  const bar = useTallestBottomBar()
  const offset = edge === 'top' ? insets.top : Math.max(bar, insets.bottom)
  const action = toast?.action
  return (
    <View role="status" style={[styles.region, { [edge]: offset + space.md }]}>
      {toast && (
        <View style={styles.pill}>
          <Text variant="caption" tone="onGlass" maxFontSizeMultiplier={scaleLimits.title}>
            {toast.message}
          </Text>
          {action && (
            <TextLink
              tight
              tone="accentOnGlass"
              label={action.label}
              style={styles.action}
              onPress={() => {
                dismissToast()
                action.onPress()
              }}
            />
          )}
        </View>
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  region: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.md,
    maxWidth: 480,
    paddingHorizontal: 20,
    paddingVertical: 14,
    borderRadius: space.xl,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    backgroundColor: colors.solidGlass,
    boxShadow: FLOATING_SHADOW,
  },
  action: { justifyContent: 'flex-end' },
}))
