import type { ReactNode } from 'react'
import { Text, type TextProps } from 'react-native-svg'
import { fonts } from '@/constants/theme'
import type { Point } from '@/domain/map/shapes'

/** Half the height of Sora's capitals, in ems. Platforms disagree on SVG's own baselines. */
const HALF_CAPITAL = 0.365

/** Words centered on a point of a drawing. */
export function MapText({
  center,
  size,
  ...rest
}: TextProps & { center: Point; size: number }): ReactNode {
  return (
    <Text
      x={center.x}
      y={center.y + size * HALF_CAPITAL}
      fontFamily={fonts.semibold}
      fontSize={size}
      textAnchor="middle"
      {...rest}
    />
  )
}
