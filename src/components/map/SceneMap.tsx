import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/shared'
import { space } from '@/constants/theme'
import { unbroken } from '@/domain/format'
import type { Projection } from '@/domain/map/projection'
import type { Scene } from '@/domain/map/scene'
import { Drawing, type MapCanvas } from './Drawing'
import { Legend } from './Legend'
import { MapFrame } from './MapFrame'

/** The sources require this on every map. It may wrap only between them. */
const CREDIT = ['© OpenStreetMap contributors ·', 'NYC Open Data ·', 'U.S. Census Bureau']
  .map(unbroken)
  .join(' ')

/** The most that the longest source can grow and still fit a line of the narrowest phone. */
const CREDIT_SCALE_LIMIT = 1.3

interface SceneMapProps {
  scene: Scene
  /** What paints the scene. By default it is drawn from bundled data, which needs no network. */
  Canvas?: MapCanvas
  /** What moves over the map, kept apart so that the map is not drawn again. */
  overlay?: { description: string; draw: (projection: Projection) => ReactNode }
}

/** A scene with its legend and credit. It fills the width of a flush card. */
export function SceneMap({ scene, Canvas = Drawing, overlay }: SceneMapProps): ReactNode {
  const description = `${scene.description} ${overlay?.description ?? ''}`.trim()
  return (
    <View>
      <MapFrame framing={scene.framing} description={description}>
        {(projection) => (
          <>
            <Canvas scene={scene} projection={projection} />
            {overlay?.draw(projection)}
          </>
        )}
      </MapFrame>
      <Legend entries={scene.legend} />
      <View style={styles.footer}>
        {!!scene.note && (
          <Text variant="caption" tone="quiet" style={styles.fine}>
            {scene.note}
          </Text>
        )}
        <Text
          variant="caption"
          tone="quiet"
          maxFontSizeMultiplier={CREDIT_SCALE_LIMIT}
          style={styles.fine}
        >
          {CREDIT}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fine: { fontSize: 11, lineHeight: 14 },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
})
