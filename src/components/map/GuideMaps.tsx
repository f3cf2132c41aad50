import { useState, type ReactNode } from 'react'
import { sceneOfBronxChange, sceneOfFinish } from '@/data/scenes'
import { SceneMap } from './SceneMap'

/** The old and the new route through the Bronx. */
export function BronxChangeMap(): ReactNode {
  const [scene] = useState(sceneOfBronxChange)
  return <SceneMap scene={scene} />
}

/** Where to watch the finish, where runners go next, and where to meet them. */
export function FinishMap(): ReactNode {
  const [scene] = useState(sceneOfFinish)
  return <SceneMap scene={scene} />
}
