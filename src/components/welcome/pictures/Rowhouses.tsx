import type { ReactNode } from 'react'
import { G, Path, Rect } from 'react-native-svg'
import { useColors } from '@/hooks/useColors'
import { usePictureColors } from './usePictureColors'

const HOUSE_WIDTH = 60
const FLOOR_HEIGHT = 26
const HOUSES = [
  { floors: 4, wall: 'brick' },
  { floors: 3, wall: 'limestone' },
  { floors: 3.5, wall: 'copper' },
  { floors: 3, wall: 'brick' },
] as const

const MIDTOWN =
  'M60 160V58h22V44h20v40h70V50h7V32h4V20h2V6h2v14h2v12h4v18h7v24h14V48l11-14 11 14v44h14V70h24v34h18V88h20v24h22V96h26v64z'
const WATER_TOWER = 'M17 26l13-10 13 10h-2v19h-2l2 11h-2l-2-11h-6v11h-2V45h-6l-2 11h-2l2-11h-2V26z'

const windows = (floors: number): string =>
  Array.from(
    { length: Math.floor(floors) },
    (_, floor) => `M8 ${11 + floor * FLOOR_HEIGHT}${'h10v14h-10zm17 0'.repeat(3)}`,
  ).join('')

/** A Brooklyn block with Midtown behind it, standing on the line `ground`. */
export function Rowhouses({ ground }: { ground: number }): ReactNode {
  const { accent, accentText } = useColors()
  const paint = usePictureColors()
  return (
    <>
      <Path d={MIDTOWN} fill={accent} opacity={0.14} />
      <Path d={WATER_TOWER} fill={accentText} opacity={0.55} />
      {HOUSES.map(({ floors, wall }, index) => {
        const height = floors * FLOOR_HEIGHT
        return (
          <G key={index} transform={`translate(${index * HOUSE_WIDTH} ${ground - height})`}>
            <Rect width={HOUSE_WIDTH} height={height} fill={paint[wall]} />
            <Rect width={HOUSE_WIDTH} height={4} fill={paint.trim} />
            <Path d={windows(floors)} fill={paint.window} />
          </G>
        )
      })}
    </>
  )
}
