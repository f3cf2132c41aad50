import type { ReactNode } from 'react'
import { Path } from 'react-native-svg'
import type { PlacedArrow } from '@/domain/map/marks'
import { ROUNDED } from './inks'
import { traceArrow } from './svgPaths'
import { useMapColors } from './useMapColors'

export function Arrows({ arrows }: { arrows: readonly PlacedArrow[] }): ReactNode {
  const { onCourse } = useMapColors()
  return <Path d={arrows.map(traceArrow).join('')} {...ROUNDED} stroke={onCourse} strokeWidth={2} />
}
