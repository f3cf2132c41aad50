import { mapPalettes, type MapColors } from '@/constants/mapColors'
import { useScheme } from '@/hooks/useColors'

export function useMapColors(): MapColors {
  return mapPalettes[useScheme()]
}
