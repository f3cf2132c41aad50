import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { themedStyles } from '@/hooks/useColors'
import { useOverlay } from '@/hooks/useOverlays'
import { useIsGuarding } from '@/hooks/useTapGuard'
import { ModalLayer } from './ModalLayer'
import { Toast } from './Toast'
import type { ModalLayerProps } from './types'

/** What sheets and dialogs share: a dimmed backdrop, and closing by a tap on it, Back or Escape. */
export function Overlay({ label, onClose, children }: Omit<ModalLayerProps, 'covered'>): ReactNode {
  const styles = useStyles()
  const { isTop } = useOverlay(onClose)
  useAnnouncement(label)
  return (
    <ModalLayer label={label} covered={!isTop} onClose={onClose}>
      <View style={styles.layer}>
        <Backdrop onTap={onClose} />
        {children}
        {isTop && <Toast edge="top" />}
      </View>
    </ModalLayer>
  )
}

function Backdrop({ onTap }: { onTap: () => void }): ReactNode {
  const styles = useStyles()
  const isGuarding = useIsGuarding()
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // A touch in a browser would go on to click whatever the backdrop covered.
        event.preventDefault()
        if (!isGuarding) onTap()
      }}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    />
  )
}

const useStyles = themedStyles((colors) => ({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  backdrop: { backgroundColor: colors.scrim },
}))
