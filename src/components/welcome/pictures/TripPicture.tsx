import type { ReactNode } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'
import { Illustration } from '@/components/guide/drawings/Illustration'
import { ROUNDED } from '@/components/map/inks'
import { MapText } from '@/components/map/MapText'
import { useMapColors } from '@/components/map/useMapColors'
import { MARK } from '@/constants/mark'
import { bibSwatches } from '@/constants/theme'
import { CANVAS } from './canvas'
import { usePictureColors } from './usePictureColors'

const DESCRIPTION =
  'A map of one trip: a walk from where you are to a station, a ride under the river, and a walk to the course.'

const GRID = `M-60-64${'h480m-480 28'.repeat(15)}M-60-64${'v400m56-400'.repeat(9)}`
const RIVER = 'M176-70c-30 110 10 130-14 210s-20 130-10 200h62c-14-80-10-110 8-190s-18-110 12-220z'
const COURSE = 'M276 340V216h56V104H276V-70'
const RIDE = 'M108 160h32q12 0 20-8l66-66q10-10 22-10'
const WALKS = 'M52 216V160h56M248 76h28'
const STATIONS = [
  { cx: 108, cy: 160 },
  { cx: 240, cy: 77 },
]
const PIN = 'M0 0C-6-10-21-18-21-34a21 21 0 0 1 42 0C21-18 6-10 0 0z'
const LABELS = [
  { text: 'Walk', x: 62, y: 116 },
  { text: 'Ride', x: 162, y: 96 },
  { text: 'Cheer', x: 226, y: 38 },
]

export function TripPicture(): ReactNode {
  const map = useMapColors()
  const { brass, white } = usePictureColors()
  return (
    <Illustration description={DESCRIPTION} ground={map.land} {...CANVAS}>
      <G transform="rotate(10 180 132)" {...ROUNDED}>
        <Path d={GRID} stroke={map.street} strokeWidth={5} />
        <Path d="M55-34h50V73H55zM223 219h50v50h-50z" fill={map.park} />
        <Path d={RIVER} fill={map.water} />
        <Path d={COURSE} stroke={map.course} strokeWidth={9} />
        <Path d={RIDE} stroke={map.paper} strokeWidth={11} />
        <Path d={RIDE} stroke={brass} strokeWidth={6} />
        <Path d={WALKS} stroke={map.ink} strokeWidth={4} strokeDasharray={[0.1, 8]} />
        {STATIONS.map((at) => (
          <Circle key={at.cx} {...at} r={7} fill={map.paper} stroke={map.ink} strokeWidth={3} />
        ))}
        <G transform="translate(52 216)" fill={bibSwatches.blue}>
          <Circle r={32} opacity={0.18} />
          <Circle r={21} opacity={0.25} />
          <Circle r={10} stroke={white} strokeWidth={3.5} />
        </G>
      </G>
      <G transform="translate(284 94)">
        <Path d={PIN} fill={map.ink} />
        <Path d={MARK.path} fill={map.paper} transform="translate(-15 -49) scale(1.25)" />
      </G>
      {LABELS.map(({ text, x, y }) => (
        <G key={text}>
          <Rect x={x - 30} y={y - 13} width={60} height={26} rx={13} fill={map.ink} />
          <MapText center={{ x, y }} size={14} fill={map.paper}>
            {text}
          </MapText>
        </G>
      ))}
    </Illustration>
  )
}
