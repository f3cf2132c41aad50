import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { radius } from '@/constants/theme'

/** How far the phone's text size may enlarge text that sits inside a shape. */
export const SHAPED_TEXT_SCALE = 1.3

/** A circle with a letter, a number or an icon at its center. */
export function Disc({ size, style, ...rest }: ViewProps & { size: number }): ReactNode {
  return <View style={[styles.disc, { minWidth: size, height: size }, style]} {...rest} />
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
})
