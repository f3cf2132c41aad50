import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { TextLink } from '@/components/shared'
import { space } from '@/constants/theme'
import { sceneOfSpot } from '@/data/scenes'
import type { Spot } from '@/domain/atlas'
import type { BibColor } from '@/domain/records'
import { Drawing } from './Drawing'
import { SceneMap } from './SceneMap'
import { useSpotCanvas } from './useSpotCanvas'

interface SpotMapProps {
  spot: Spot
  raceYear: number
  bibColor: BibColor | null
}

/** Where to stand at a spot, which way runners come, and the walk from the station. */
export function SpotMap({ spot, raceYear, bibColor }: SpotMapProps): ReactNode {
  const scene = sceneOfSpot(spot, raceYear, bibColor)
  const [prefersDrawing, setPrefersDrawing] = useState(false)
  const best = useSpotCanvas()
  const Canvas = prefersDrawing ? Drawing : best
  return (
    <>
      <SceneMap scene={scene} Canvas={Canvas} />
      {/* In a crowd a phone can show bars and still load no tiles, and it does not tell the app. */}
      {Canvas !== Drawing && (
        <TextLink
          label="Not loading? Use the offline map"
          onPress={() => setPrefersDrawing(true)}
          style={styles.link}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ link: { marginHorizontal: space.lg } })
