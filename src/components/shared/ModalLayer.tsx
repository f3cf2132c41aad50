import { Portal } from '@gorhom/portal'
import { useEffect, useId, type ReactNode } from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated'
import { LiveSnapshotProvider } from './SnapshotProvider'
import type { ModalLayerProps } from './types'

const FADE_MILLISECONDS = 150

/** Draws over the whole app. It is no native modal, because iOS presents only one at a time. */
export function ModalLayer({ label, covered, onClose, children }: ModalLayerProps): ReactNode {
  const id = useId()
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <Portal>
      <Animated.View
        key={id}
        role="dialog"
        aria-label={label}
        aria-hidden={covered}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(FADE_MILLISECONDS)}
        exiting={FadeOut.duration(FADE_MILLISECONDS)}
        style={StyleSheet.absoluteFill}
      >
        <LiveSnapshotProvider>{children}</LiveSnapshotProvider>
      </Animated.View>
    </Portal>
  )
}
