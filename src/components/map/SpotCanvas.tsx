import type { ReactNode } from 'react'
import { useMapTiles } from '@/hooks/useMapTiles'
import { Drawing, type DrawingProps } from './Drawing'
import { PhoneMap } from './PhoneMap'

export function SpotCanvas(props: DrawingProps): ReactNode {
  return useMapTiles() ? <PhoneMap {...props} /> : <Drawing {...props} />
}
