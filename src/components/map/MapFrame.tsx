import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { space } from '@/constants/theme'
import { fitProjection, heightAt, type Projection } from '@/domain/map/projection'
import type { Framing } from '@/domain/map/scene'
import { useMapColors } from './useMapColors'

interface MapFrameProps {
  framing: Framing
  description: string
  children: (projection: Projection) => ReactNode
}

/** Holds a map's place, so that the rest of the screen paints first, and fills it once measured. */
export function MapFrame({ framing, description, children }: MapFrameProps): ReactNode {
  const { land } = useMapColors()
  const likelyWidth = useWindowDimensions().width - 2 * space.lg
  const [width, setWidth] = useState<number>()
  // The compiler would make a new one for each overlay, and so draw the whole map again.
  const projection = useMemo(() => (width ? fitProjection(framing, width) : null), [framing, width])

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(Math.ceil(nativeEvent.layout.width))}
      style={[
        styles.frame,
        { height: heightAt(framing, width ?? likelyWidth), backgroundColor: land },
      ]}
    >
      <View style={StyleSheet.absoluteFill}>{projection && children(projection)}</View>
    </View>
  )
}

const styles = StyleSheet.create({ frame: { alignSelf: 'stretch', overflow: 'hidden' } })
