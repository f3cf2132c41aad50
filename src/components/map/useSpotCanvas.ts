import { useMapTiles } from '@/hooks/useMapTiles'
import { Drawing, type MapCanvas } from './Drawing'
import { PhoneMap } from './PhoneMap'

export function useSpotCanvas(): MapCanvas {
  return useMapTiles() ? PhoneMap : Drawing
}
