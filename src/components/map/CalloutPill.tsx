import { Fragment, type ReactNode } from 'react'
import { Line, Rect } from 'react-native-svg'
import { lineSwatch } from '@/constants/swatches'
import type { PlacedCallout } from '@/domain/map/callouts'
import { BADGE, CALLOUTS, LABEL_FONT_SIZE } from '@/domain/map/metrics'
import { angleBetween, nearestOn, stepped, type Capsule } from '@/domain/map/shapes'
import { MapText } from './MapText'
import { useMapColors } from './useMapColors'

export function CalloutPill({ callout, pin }: { callout: PlacedCallout; pin: Capsule }): ReactNode {
  const { ink, paper, paperEdge, course, onCourse } = useMapColors()
  const { shape, text, tone, routes = [] } = callout
  const { fontSize, padding } = CALLOUTS[tone]
  const { from, to, radius } = shape
  const { y } = from
  const paint = {
    strong: { fill: ink, edge: ink, words: paper, tail: ink, tailWidth: 2.5 },
    plain: { fill: paper, edge: paperEdge, words: ink, tail: ink, tailWidth: 1.25 },
    course: { fill: course, edge: course, words: onCourse, tail: course, tailWidth: 3 },
  }[tone]
  const tail = nearestOn(shape, pin.from)
  const tip = stepped(pin.from, pin.radius - 1, angleBetween(pin.from, tail))
  const badgesStart = from.x - radius + padding
  const textMiddle = (from.x + to.x + routes.length * BADGE.step) / 2
  return (
    <>
      <Line
        x1={tip.x}
        y1={tip.y}
        x2={tail.x}
        y2={tail.y}
        stroke={paint.tail}
        strokeWidth={paint.tailWidth}
      />
      <Rect
        x={from.x - radius}
        y={y - radius}
        width={to.x - from.x + 2 * radius}
        height={2 * radius}
        rx={radius}
        fill={paint.fill}
        stroke={paint.edge}
      />
      {routes.map((route, index) => {
        const swatch = lineSwatch(route)
        const x = badgesStart + index * BADGE.step - 2
        return (
          <Fragment key={route}>
            <Rect
              x={x}
              y={y - BADGE.size / 2}
              width={BADGE.size}
              height={BADGE.size}
              rx={5}
              fill={swatch.fill}
            />
            <MapText
              center={{ x: x + BADGE.size / 2, y }}
              size={LABEL_FONT_SIZE}
              fill={swatch.text}
            >
              {route}
            </MapText>
          </Fragment>
        )
      })}
      <MapText center={{ x: textMiddle, y }} size={fontSize} fill={paint.words}>
        {text}
      </MapText>
    </>
  )
}
