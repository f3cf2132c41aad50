import type { ReactNode } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'
import { ROUNDED } from '@/components/map/inks'
import { MapText } from '@/components/map/MapText'
import { useMapColors } from '@/components/map/useMapColors'
import { bibSwatches, fonts, palettes } from '@/constants/theme'
import { FOURTH_AVENUE, type Roadway } from '@/data/guide/bib'
import { formatList } from '@/domain/format'
import { present } from '@/utils/lists'
import { Illustration } from './Illustration'

const WIDTH = 300
const HEIGHT = 190
const MEDIAN = WIDTH / 2
/** Distances from the median to the middle of a roadway, its curb and its labels. */
const OUT = { road: 25, curb: 53, label: 98 }
const ROAD_WIDTH = 42
const RUNNERS = [
  [-10, 52],
  [9, 60],
  [-3, 76],
  [12, 88],
  [-12, 98],
  [3, 110],
  [-9, 128],
  [11, 134],
  [0, 152],
  [-12, 168],
  [10, 176],
] as const
const SPECTATORS = [104, 116, 128, 140]

const DESCRIPTION = [
  'Fourth Avenue from above, with runners heading north.',
  ...Object.values(FOURTH_AVENUE).map(
    ({ title, hand, colors }) => `${title}, the ${hand.toLowerCase()}: ${formatList(colors)} bibs.`,
  ),
].join(' ')

export function FourthAvenuePicture(): ReactNode {
  const { land, park } = useMapColors()
  return (
    <Illustration description={DESCRIPTION} width={WIDTH} height={HEIGHT} ground={land}>
      <Rect x={MEDIAN - 5} width={10} height={HEIGHT} fill={park} />
      <Side {...FOURTH_AVENUE.west} outward={-1} />
      <Side {...FOURTH_AVENUE.east} outward={1} />
    </Illustration>
  )
}

function Side({ title, hand, colors, outward }: Roadway & { outward: -1 | 1 }): ReactNode {
  const { street, ink, label } = useMapColors()
  const road = MEDIAN + outward * OUT.road
  const x = MEDIAN + outward * OUT.label
  return (
    <G>
      <Rect x={road - ROAD_WIDTH / 2} width={ROAD_WIDTH} height={HEIGHT} fill={street} />
      <Path d={`M${road} 36V14m-7 7l7-7 7 7`} {...ROUNDED} stroke={label} strokeWidth={2} />
      {RUNNERS.map(([across, y], index) => (
        <Circle
          key={y}
          cx={road + outward * across}
          cy={y}
          r={5.5}
          fill={bibSwatches[present(colors[index % colors.length], 'color')]}
        />
      ))}
      {SPECTATORS.map((y) => (
        <Circle key={y} cx={MEDIAN + outward * OUT.curb} cy={y} r={4} fill={ink} />
      ))}
      <MapText center={{ x, y: 58 }} size={14} fill={ink}>
        {title}
      </MapText>
      <MapText center={{ x, y: 76 }} size={11.6} fontFamily={fonts.regular} fill={label}>
        {hand}
      </MapText>
      {colors.map((color, index) => {
        const y = 122 + 26 * (index - (colors.length - 1) / 2)
        return (
          <G key={color}>
            <Rect x={x - 31} y={y - 11} width={62} height={22} rx={11} fill={bibSwatches[color]} />
            <MapText center={{ x, y }} size={12} fontFamily={fonts.mono} fill={palettes.light.text}>
              {color.toUpperCase()}
            </MapText>
          </G>
        )
      })}
    </G>
  )
}
