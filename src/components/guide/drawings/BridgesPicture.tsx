import type { ReactNode } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'
import { MapText } from '@/components/map/MapText'
import { useMapColors } from '@/components/map/useMapColors'
import { fonts } from '@/constants/theme'
import { LANDS } from '@/data/guide/gettingAround'
import { formatList } from '@/domain/format'
import type { Point } from '@/domain/map/shapes'
import { useColors } from '@/hooks/useColors'
import { Illustration } from './Illustration'

const WIDTH = 300
const LAND = { width: 98, height: 46, rx: 14 }
const MARGIN = { x: 8, y: 14 }
const ROW_STEP = 84
const HEIGHT = 2 * MARGIN.y + LAND.height + ROW_STEP * (Math.ceil(LANDS.length / 2) - 1)

const DESCRIPTION =
  `The course runs through ${formatList(LANDS.map(({ name }) => name))}. ` +
  `Spectators cannot go to the start, or onto the ${formatList(LANDS.flatMap(({ bridgeOut }) => bridgeOut ?? []))} bridges.`

/** The lands wind down the picture two to a row: right, down, left, down. */
function centerOf(place: number): Point {
  const row = Math.floor(place / 2)
  const inset = MARGIN.x + LAND.width / 2
  return {
    x: (place + row) % 2 === 0 ? inset : WIDTH - inset,
    y: MARGIN.y + LAND.height / 2 + row * ROW_STEP,
  }
}

/** The boroughs as islands, with a no-entry sign on the start and on each bridge. */
export function BridgesPicture(): ReactNode {
  const colors = useColors()
  const { water } = useMapColors()
  return (
    <Illustration description={DESCRIPTION} width={WIDTH} height={HEIGHT} ground={water}>
      {LANDS.map(
        ({ bridgeOut }, place) =>
          bridgeOut && (
            <Bridge
              key={bridgeOut}
              name={bridgeOut}
              from={centerOf(place)}
              to={centerOf(place + 1)}
            />
          ),
      )}
      {LANDS.map(({ name, note }, place) => {
        const { x, y } = centerOf(place)
        const isStart = place === 0
        return (
          <G key={place}>
            <Rect
              {...LAND}
              x={x - LAND.width / 2}
              y={y - LAND.height / 2}
              fill={isStart ? colors.dangerTint : colors.card}
              stroke={isStart ? colors.danger : colors.accent}
              strokeWidth={1.5}
            />
            <MapText center={{ x, y: note ? y - 7 : y }} size={12} fill={colors.text}>
              {name}
            </MapText>
            {!!note && (
              <MapText
                center={{ x, y: y + 9 }}
                size={11.6}
                fontFamily={fonts.regular}
                fill={colors.quiet}
              >
                {note}
              </MapText>
            )}
            {isStart && <NoEntry x={x} y={y + LAND.height / 2 + 6} />}
          </G>
        )
      })}
    </Illustration>
  )
}

function Bridge({ name, from, to }: { name: string; from: Point; to: Point }): ReactNode {
  const { danger, text } = useColors()
  const x = (from.x + to.x) / 2
  const y = (from.y + to.y) / 2
  const beside =
    x < WIDTH / 2
      ? ({ center: { x: x + 14, y }, textAnchor: 'start' } as const)
      : ({ center: { x: x - 14, y }, textAnchor: 'end' } as const)
  return (
    <G>
      <Path d={`M${from.x} ${from.y}L${to.x} ${to.y}`} stroke={danger} strokeWidth={3} />
      <NoEntry x={x} y={y} />
      <MapText
        {...(from.y === to.y ? { center: { x, y: y - 18 } } : beside)}
        size={11.6}
        fill={text}
      >
        {name}
      </MapText>
    </G>
  )
}

function NoEntry({ x, y }: Point): ReactNode {
  const { danger, onText } = useColors()
  return (
    <G>
      <Circle cx={x} cy={y} r={8} fill={danger} />
      <Path d={`M${x - 4} ${y}h8`} stroke={onText} strokeWidth={2.5} strokeLinecap="round" />
    </G>
  )
}
