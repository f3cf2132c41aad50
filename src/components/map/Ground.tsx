import type { ReactNode } from 'react'
import { G, Path, Rect } from 'react-native-svg'
import { SIDEWALK_METERS, streetWidth } from '@/domain/map/metrics'
import type { Projection } from '@/domain/map/projection'
import type { BaseMap, StreetKind } from '@/domain/map/scene'
import { ROUNDED } from './inks'
import { traceLines, traceRings } from './svgPaths'
import { useMapColors } from './useMapColors'

interface GroundProps {
  baseMap: BaseMap
  projection: Projection
}

export function Ground({ baseMap, projection }: GroundProps): ReactNode {
  const colors = useMapColors()
  const { width, height, pointsPerMeter } = projection
  const streetsOf = (kind: StreetKind): { d: string; strokeWidth: number } => ({
    d: traceLines(
      projection,
      baseMap.streets.flatMap((street) => (street.kind === kind ? street.paths : [])),
    ),
    strokeWidth: streetWidth(kind, pointsPerMeter),
  })
  const streets = streetsOf('street')
  const avenues = streetsOf('avenue')
  const sidewalks = 2 * SIDEWALK_METERS * pointsPerMeter
  return (
    <>
      <Rect width={width} height={height} fill={colors.water} />
      <G fillRule="evenodd">
        {/* The stroke hides the seam between Brooklyn and Queens. */}
        <Path
          d={traceRings(projection, baseMap.land)}
          fill={colors.land}
          stroke={colors.land}
          strokeWidth={0.6}
        />
        <Path d={traceRings(projection, baseMap.parks)} fill={colors.park} />
        <Path d={traceRings(projection, baseMap.lakes)} fill={colors.water} />
      </G>
      <G {...ROUNDED}>
        <Path {...streetsOf('path')} stroke={colors.path} />
        <Path d={streets.d} strokeWidth={streets.strokeWidth + sidewalks} stroke={colors.curb} />
        <Path d={avenues.d} strokeWidth={avenues.strokeWidth + sidewalks} stroke={colors.curb} />
        <Path {...streets} stroke={colors.street} />
        <Path {...avenues} stroke={colors.street} />
      </G>
    </>
  )
}
