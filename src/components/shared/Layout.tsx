import type { ReactNode, Ref } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { space, type Space } from '@/constants/theme'
import { mapValues } from '@/utils/lists'

export interface LayoutProps extends ViewProps {
  gap?: Space
  align?: keyof typeof alignments
  justify?: keyof typeof justifications
  wrap?: boolean
  /** Takes the room that its siblings leave. */
  grow?: boolean
  ref?: Ref<View>
}

/** Stacks its children from top to bottom. */
export function Column({
  gap,
  align,
  justify,
  wrap,
  grow,
  style,
  ...rest
}: LayoutProps): ReactNode {
  return (
    <View
      style={[
        styles.contained,
        gap && gaps[gap],
        align && alignments[align],
        justify && justifications[justify],
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  )
}

/** Lays its children side by side, centered vertically. */
export function Row({ align = 'center', style, ...rest }: LayoutProps): ReactNode {
  return <Column align={align} style={[styles.row, style]} {...rest} />
}

const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })))

const alignments = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
})

const justifications = StyleSheet.create({
  center: { justifyContent: 'center' },
  end: { justifyContent: 'flex-end' },
  between: { justifyContent: 'space-between' },
})

const styles = StyleSheet.create({
  contained: { maxWidth: '100%' },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
})
