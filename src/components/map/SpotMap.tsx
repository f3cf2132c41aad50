import { useMemo, type ReactNode } from 'react'
import { sceneOfSpot } from '@/data/scenes'
import type { Spot } from '@/domain/atlas'
import type { BibColor } from '@/domain/records'
import { SceneMap } from './SceneMap'
import { useSpotCanvas } from './useSpotCanvas'

interface SpotMapProps {
  spot: Spot
  raceYear: number
  bibColor: BibColor | null
}

/** Where to stand at a spot, which way runners come, and the walk from the station. */
export function SpotMap({ spot, raceYear, bibColor }: SpotMapProps): ReactNode {
  const scene = useMemo(() => sceneOfSpot(spot, raceYear, bibColor), [spot, raceYear, bibColor])
  return <SceneMap scene={scene} Canvas={useSpotCanvas()} />
}
