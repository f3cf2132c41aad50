import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { useColors } from '@/hooks/useColors'
import { Disc } from './Disc'
import { Text } from './Text'

const SIZE = 82
const STROKE = 6
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
}
const LENGTH = 2 * Math.PI * RING.r
const LONGEST_LARGE_FIGURE = 3

interface CountdownRingProps {
  /** How much of the ring is filled, from 0 to 1. */
  fraction: number
  figure: number | string
  unit: string
  /** What a screen reader says, in place of the figure and the unit. */
  label?: string
  tone?: 'accent' | 'warning' | 'danger'
}

/** A figure and its unit inside a ring that fills clockwise. */
export function CountdownRing({
  fraction,
  figure,
  unit,
  label,
  tone = 'accent',
}: CountdownRingProps): ReactNode {
  const colors = useColors()
  const isLong = String(figure).length > LONGEST_LARGE_FIGURE
  return (
    <Disc
      accessible
      role="img"
      aria-label={label ?? `${figure} ${unit}`}
      size={SIZE}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...RING} stroke={colors.border} />
        {fraction > 0 && (
          <Circle
            {...RING}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[fraction * LENGTH, LENGTH]}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        )}
      </Svg>
      <Text variant={isLong ? 'heading' : 'figure'} allowFontScaling={false} style={styles.figure}>
        {figure}
      </Text>
      <Text variant="label" allowFontScaling={false}>
        {unit}
      </Text>
    </Disc>
  )
}

const styles = StyleSheet.create({
  ring: { width: SIZE },
  drawing: { position: 'absolute' },
  figure: { marginBottom: -3 },
})
