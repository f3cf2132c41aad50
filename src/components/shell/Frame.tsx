import type { ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Column, Toast } from '@/components/shared'
import { themedStyles } from '@/hooks/useColors'
import { useToastLifetime } from '@/hooks/useFeedback'
import { useIsCovered } from '@/hooks/useOverlays'
import { useIsGuarding } from '@/hooks/useTapGuard'

/**
 * Clears the status bar and the keyboard once for the whole window, so bars can stand above the
 * screens. Android needs the padding too: an edge-to-edge window does not shrink for the keyboard.
 */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles()
  const { top, left, right, bottom } = useSafeAreaInsets()
  const isCovered = useIsCovered()
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isCovered}
      // The room that footers leave for the home bar may slide under the keyboard.
      keyboardVerticalOffset={-bottom}
      style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <Column grow role="main" aria-hidden={isCovered} collapsable={false}>
        {children}
        {!isCovered && <Toast edge="bottom" />}
      </Column>
      <TapShield />
      <ToastTimer />
    </KeyboardAvoidingView>
  )
}

function TapShield(): ReactNode {
  return useIsGuarding() && <View collapsable={false} style={StyleSheet.absoluteFill} />
}

/** A component of its own, so that a toast does not render the frame again. */
function ToastTimer(): null {
  useToastLifetime()
  return null
}

const useStyles = themedStyles((colors) => ({ frame: { flex: 1, backgroundColor: colors.page } }))
