import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space } from '@/constants/theme'
import { useSurface } from './surfaces'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

export interface ChipContent {
  label: string
  /** A second line, which makes the chip a tile, as for a wave and its time. */
  detail?: string
  /** The color of a dot before the label. */
  dot?: string
}

interface ChipProps extends ChipContent, Omit<TouchableProps, 'children'> {
  selected?: boolean
}

/** A one-tap pill that turns to ink when selected. */
export function Chip({ label, detail, dot, selected, style, ...rest }: ChipProps): ReactNode {
  const { fill, tone } = useSurface(selected ? 'ink' : 'outline')
  return (
    <Touchable style={[styles.chip, detail ? styles.tile : styles.pill, fill, style]} {...rest}>
      {!!dot && <View style={[styles.dot, { backgroundColor: dot }]} />}
      <Text variant={detail ? 'heading' : 'control'} tone={tone}>
        {label}
      </Text>
      {!!detail && (
        <Text variant="mono" tone={tone}>
          {detail}
        </Text>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: space.sm,
  },
  pill: { flexDirection: 'row', gap: 6, paddingHorizontal: 14, borderRadius: radius.pill },
  tile: { paddingHorizontal: space.sm },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
})
