import type { ReactNode } from 'react'
import { Circle, Path } from 'react-native-svg'
import { COMPASS_RADIUS, LABEL_FONT_SIZE } from '@/domain/map/metrics'
import { stepped, type Point } from '@/domain/map/shapes'
import { MapText } from './MapText'
import { trace } from './svgPaths'
import { useMapColors } from './useMapColors'

const DIAL_RADIUS = 9

export function Compass({ center, upDeg }: { center: Point; upDeg: number }): ReactNode {
  const colors = useMapColors()
  const needle = [
    stepped(center, DIAL_RADIUS, -upDeg - 36),
    stepped(center, COMPASS_RADIUS + 1, -upDeg),
    stepped(center, DIAL_RADIUS, -upDeg + 36),
  ]
  return (
    <>
      <Path d={trace(needle)} fill={colors.label} />
      <Circle
        cx={center.x}
        cy={center.y}
        r={DIAL_RADIUS}
        fill={colors.paper}
        stroke={colors.paperEdge}
      />
      <MapText center={center} size={LABEL_FONT_SIZE} fill={colors.label}>
        N
      </MapText>
    </>
  )
}
