import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { Row, Text } from '@/components/shared'
import { space } from '@/constants/theme'
import type { LegendEntry } from '@/domain/map/scene'
import { areaInk, lineInk, ROUNDED } from './inks'
import { useMapColors } from './useMapColors'

export function Legend({ entries }: { entries?: readonly LegendEntry[] }): ReactNode {
  const colors = useMapColors()
  if (!entries) return null
  return (
    <Row wrap style={styles.legend}>
      {entries.map((entry) => (
        <Row key={entry.text} gap="sm" style={styles.entry}>
          <Svg aria-hidden width={22} height={14}>
            {'line' in entry ? (
              <Path d="M2 7H20.2" {...ROUNDED} {...lineInk(entry.line, colors)} />
            ) : (
              <Rect x={1} y={1} width={20} height={12} rx={3} {...areaInk(entry.area, colors)} />
            )}
          </Svg>
          <Text variant="caption">{entry.text}</Text>
        </Row>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  legend: {
    columnGap: space.sm,
    rowGap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
  // Wide enough for the longest entry, so that wrapped rows form columns.
  entry: { minWidth: 122 },
})
