import type { ReactNode, Ref } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_CONTENT_WIDTH, space } from '@/constants/theme'
import { useBottomBarLayout } from '@/hooks/useBottomBars'
import { themedStyles } from '@/hooks/useColors'
import { useContentStyle } from '@/hooks/useContentStyle'

interface ScreenProps {
  header?: ReactNode
  /** Stays under the thumb, above the keyboard and the home bar. */
  footer?: ReactNode
  /** Turn it off to bring your own list, padded with `useContentStyle`. */
  scroll?: boolean
  scrollRef?: Ref<ScrollView>
  children?: ReactNode
}

/** A page: header, body and footer. The shell keeps it clear of the status bar and the keyboard. */
export function Screen({
  header,
  footer,
  scroll = true,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles()
  const padding = useContentStyle()
  return (
    <View style={styles.page}>
      <View style={styles.column}>{header}</View>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content, padding]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fixed]}>{children}</View>
      )}
      {!!footer && <Footer>{footer}</Footer>}
    </View>
  )
}

function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const onLayout = useBottomBarLayout()
  return (
    <View onLayout={onLayout} style={[styles.footer, { paddingBottom: bottom }]}>
      <View style={[styles.column, styles.actions]}>{children}</View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, paddingTop: space.xs, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.md },
  fixed: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.border },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}))
