import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { MARK } from '@/constants/mark'
import { useColors } from '@/hooks/useColors'
import { Disc } from './Disc'
import { Row } from './Layout'
import { Text } from './Text'

/** The cowbell on its tile. */
export function Mark({ size = 28 }: { size?: number }): ReactNode {
  const { accent, onAccent } = useColors()
  return (
    <Disc
      aria-hidden
      size={size}
      style={{ width: size, borderRadius: size * 0.28, backgroundColor: accent }}
    >
      <Svg width={size * 0.72} height={size * 0.72} viewBox={MARK.viewBox}>
        <Path d={MARK.path} fill={onAccent} />
      </Svg>
    </Disc>
  )
}

/** The cowbell and the app's name. */
export function Wordmark(): ReactNode {
  return (
    <Row accessible role="img" aria-label="Cheerstop" style={styles.wordmark}>
      <Mark />
      <Text variant="title" allowFontScaling={false} style={styles.name}>
        cheerstop
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({ wordmark: { gap: 10 }, name: { fontSize: 22 } })
