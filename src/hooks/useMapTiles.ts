import { hasMapProvider } from '@/services/mapProvider'
import { useOnline } from './useOnline'

/** Whether the phone's own map can load its tiles now. */
export function useMapTiles(): boolean {
  return useOnline() && hasMapProvider()
}
