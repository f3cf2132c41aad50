import type { ReactNode } from 'react'
import { Circle, Path } from 'react-native-svg'
import type { PlacedPin } from '@/domain/map/marks'
import { PIN_RADII } from '@/domain/map/metrics'
import { disc } from '@/domain/map/shapes'
import { CalloutPill } from './CalloutPill'
import { MapText } from './MapText'
import { useMapColors } from './useMapColors'

/** Five squares of a three-by-three checkerboard, from its top left corner. */
const CHECKERS = 'h3v3h-3zm6 0h3v3h-3zm-3 3h3v3h-3zm-3 3h3v3h-3zm6 0h3v3h-3z'

function PinHead({ pin: { kind, center, text } }: { pin: PlacedPin }): ReactNode {
  const { ink, paper, course } = useMapColors()
  const circle = { cx: center.x, cy: center.y, r: PIN_RADII[kind] - 1, strokeWidth: 2 }
  const solid = <Circle {...circle} fill={ink} stroke={paper} />
  switch (kind) {
    case 'approach':
      return null
    case 'stand':
    case 'gate':
      return solid
    case 'station':
      return <Circle {...circle} fill={paper} stroke={ink} />
    case 'spot':
      return <Circle {...circle} fill={paper} stroke={ink} strokeWidth={1.5} />
    case 'start':
      return <Circle {...circle} fill={course} stroke={paper} />
    case 'finish':
      return (
        <>
          {solid}
          <Path d={`M${center.x - 4.5} ${center.y - 4.5}${CHECKERS}`} fill={paper} />
        </>
      )
    case 'numbered':
      return (
        <>
          {solid}
          <MapText center={center} size={13} fill={paper}>
            {text}
          </MapText>
        </>
      )
  }
}

export function MapPin({ pin }: { pin: PlacedPin }): ReactNode {
  return (
    <>
      {pin.callout && (
        <CalloutPill callout={pin.callout} pin={disc(pin.center, PIN_RADII[pin.kind])} />
      )}
      <PinHead pin={pin} />
    </>
  )
}
