import BottomSheet, { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { createContext, useContext, type ComponentProps, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_CONTENT_WIDTH, radius, space } from '@/constants/theme'
import { themedStyles } from '@/hooks/useColors'
import { Overlay } from './Overlay'
import { ScreenHeader } from './ScreenHeader'

interface SheetHeading {
  title: string
  subtitle?: string
  onClose: () => void
}

interface SheetProps extends SheetHeading {
  open: boolean
  /** Fills the screen and does not scroll, to hold a SheetList. */
  tall?: boolean
  children: ReactNode
}

const FULL_HEIGHT = ['100%']
const MOTION = { duration: 220 }

// The library takes its handle as a component with no props of ours.
const HeadingContext = createContext<SheetHeading | null>(null)

/**
 * A bottom sheet as tall as its content. On phones the content is drawn through a portal: it gets
 * none of the screen's contexts, and an input's state must live inside it to keep up with typing.
 */
export function Sheet({ open, tall, children, ...heading }: SheetProps): ReactNode {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const clearance = useHomeBarClearance()
  if (!open) return null
  return (
    <Overlay label={heading.title} onClose={heading.onClose}>
      <HeadingContext value={heading}>
        <View style={styles.column}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={MOTION}
            backgroundComponent={null}
            handleComponent={Handle}
            enableDynamicSizing={!tall}
            snapPoints={tall ? FULL_HEIGHT : undefined}
            topInset={top + space.xl}
            keyboardBehavior={tall ? 'extend' : 'interactive'}
            keyboardBlurBehavior="restore"
            enablePanDownToClose
            onClose={heading.onClose}
            style={styles.sheet}
          >
            {tall ? (
              <View style={[styles.content, styles.tall]}>{children}</View>
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[styles.content, clearance]}>{children}</View>
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </View>
      </HeadingContext>
    </Overlay>
  )
}

/** The FlatList of a tall sheet. */
export function SheetList<Item>(
  props: ComponentProps<typeof BottomSheetFlatList<Item>>,
): ReactNode {
  const clearance = useHomeBarClearance()
  return (
    <BottomSheetFlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={clearance}
      {...props}
    />
  )
}

function Handle(): ReactNode {
  const styles = useStyles()
  const heading = useContext(HeadingContext)
  return (
    <View>
      <View style={styles.grip} />
      {heading && <ScreenHeader {...heading} />}
    </View>
  )
}

function useHomeBarClearance(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + space.lg }
}

const useStyles = themedStyles((colors) => ({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, pointerEvents: 'box-none' },
  sheet: {
    backgroundColor: colors.page,
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: 2 },
  tall: { flex: 1 },
}))
