import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'

const LARGEST_SCALE = 1.25

interface IllustrationProps {
  /** The text equivalent. */
  description: string
  width: number
  height: number
  /** Fills the card behind the drawing, however wide the card is. */
  ground?: string
  children: ReactNode
}

/** A drawing that scales to the width of its card, and is read as one picture. */
export function Illustration({
  description,
  width,
  height,
  ground,
  children,
}: IllustrationProps): ReactNode {
  return (
    <View accessible role="img" aria-label={description} style={{ backgroundColor: ground }}>
      <View style={[styles.frame, { maxWidth: width * LARGEST_SCALE }]}>
        <View style={{ aspectRatio: width / height }}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
            {children}
          </Svg>
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({ frame: { width: '100%', alignSelf: 'center' } })
