import Trash from 'lucide-react-native/icons/trash'
import { useRef, type ReactNode } from 'react'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Column, Icon, Text, Touchable } from '@/components/shared'
import { radius, space } from '@/constants/theme'
import { themedStyles } from '@/hooks/useColors'

const ACTIONS = [{ name: 'delete', label: 'Delete' }]

interface SwipeToDeleteProps {
  onPress: () => void
  /** Asks first, and tells whether the row is gone. */
  onDelete: () => Promise<boolean>
  children: ReactNode
}

/** A row that opens on a tap and is deleted by a swipe, or by a screen reader's action. */
export function SwipeToDelete({ onPress, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles()
  const row = useRef<SwipeableMethods>(null)
  // In a browser, letting go of a mouse swipe also presses the row.
  const isSwiping = useRef(false)

  async function askToDelete(): Promise<void> {
    // The list hands a deleted row's views to the next runner, who must not slide in.
    if (await onDelete()) row.current?.reset()
    else row.current?.close()
    isSwiping.current = false
  }

  return (
    <Swipeable
      ref={row}
      containerStyle={styles.row}
      renderRightActions={renderUnderside}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={askToDelete}
    >
      <Touchable
        accessibilityActions={ACTIONS}
        onAccessibilityAction={askToDelete}
        onPress={() => {
          if (!isSwiping.current) onPress()
        }}
        style={styles.target}
      >
        {children}
      </Touchable>
    </Swipeable>
  )
}

const renderUnderside = (): ReactNode => <Underside />

function Underside(): ReactNode {
  const styles = useStyles()
  return (
    <Column aria-hidden gap="xs" align="center" justify="center" style={styles.underside}>
      <Icon icon={Trash} tone="danger" size={20} />
      <Text variant="control" tone="danger">
        Delete
      </Text>
    </Column>
  )
}

const useStyles = themedStyles((colors) => ({
  row: { overflow: 'visible', marginBottom: space.md },
  target: { borderRadius: radius.lg },
  underside: {
    marginLeft: space.sm,
    paddingHorizontal: space.xl,
    borderRadius: radius.lg,
    backgroundColor: colors.dangerTint,
  },
}))
