import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { lineSwatch } from '@/constants/swatches'
import { space } from '@/constants/theme'
import { Disc, SHAPED_TEXT_SCALE } from './Disc'
import { Row } from './Layout'
import { Text } from './Text'

/** A subway line as a rounded square, spoken as "Q train". */
export function LineBadge({ line }: { line: string }): ReactNode {
  const { fill, text } = lineSwatch(line)
  return (
    <Disc
      accessible
      role="img"
      aria-label={`${line} train`}
      size={22}
      style={[styles.square, { backgroundColor: fill }]}
    >
      <Text variant="small" maxFontSizeMultiplier={SHAPED_TEXT_SCALE} style={{ color: text }}>
        {line}
      </Text>
    </Disc>
  )
}

/** Several lines in a row that wraps. */
export function LineBadges({ lines }: { lines: readonly string[] }): ReactNode {
  return (
    <Row gap="xs" wrap>
      {lines.map((line) => (
        <LineBadge key={line} line={line} />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({ square: { borderRadius: 7, paddingHorizontal: space.xs } })
