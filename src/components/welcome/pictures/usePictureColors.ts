import { picturePalettes, type PictureColors } from '@/constants/pictureColors'
import { useScheme } from '@/hooks/useColors'

export function usePictureColors(): PictureColors {
  return picturePalettes[useScheme()]
}
