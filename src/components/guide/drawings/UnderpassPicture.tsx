import type { ReactNode } from 'react'
import { Circle, G, Path } from 'react-native-svg'
import { ROUNDED } from '@/components/map/inks'
import { MapText } from '@/components/map/MapText'
import { bibSwatches } from '@/constants/theme'
import { BIB_COLORS } from '@/domain/records'
import { useColors } from '@/hooks/useColors'
import { Illustration } from './Illustration'

const DESCRIPTION =
  'A street cut open. Barriers line the course, and a path goes down one subway stair, under the runners and up the other side.'

const STREET_LEVEL = 66
const EARTH = 'M8 66H292V136q0 10-10 10H18q-10 0-10-10Z'
const PASSAGE = `M30 65v1${'v11h10'.repeat(6)}H210${'h10v-11'.repeat(6)}v-1H228L204 88H96L72 65Z`
const WAY_UNDER = 'M46 56L100 119H200L254 56'
const ARROWHEAD = 'M244 57l11-2v11'
const BARRIERS = 'M80 66l5-20 5 20m-8-7h6M210 66l5-20 5 20m-8-7h6'
/** Figures stand on the origin. */
const POSES = {
  running: { head: 3, limbs: 'M2-27L-1-15l8 5-1 9M-1-15l-4 8-7-2M2-26l5 6 5-3M2-26l-8 1-3 5' },
  cheering: { head: 0, limbs: 'M0-27V-14L-4-1M0-14L4-1M0-25l-8-4-3-8M0-25l8-4 3-8' },
}

export function UnderpassPicture(): ReactNode {
  const colors = useColors()
  return (
    <Illustration description={DESCRIPTION} width={300} height={156}>
      <Path d={EARTH} fill={colors.border} />
      <Path d={PASSAGE} fill={colors.card} />
      <Path d={BARRIERS} {...ROUNDED} stroke={colors.danger} strokeWidth={2.5} />
      <G {...ROUNDED} stroke={colors.accentText} strokeWidth={2.5}>
        <Path d={WAY_UNDER} strokeDasharray={[1, 6]} />
        <Path d={ARROWHEAD} />
      </G>
      <MapText center={{ x: 150, y: 103 }} size={12} fill={colors.text}>
        Subway station
      </MapText>
      {BIB_COLORS.map((color, index) => (
        <Figure key={color} pose="running" x={117 + index * 33} color={bibSwatches[color]} />
      ))}
      <Figure pose="cheering" x={279} color={colors.text} />
    </Illustration>
  )
}

function Figure({
  pose,
  x,
  color,
}: {
  pose: keyof typeof POSES
  x: number
  color: string
}): ReactNode {
  const { head, limbs } = POSES[pose]
  return (
    <G transform={`translate(${x} ${STREET_LEVEL})`}>
      <Circle cx={head} cy={-35} r={4.5} fill={color} />
      <Path d={limbs} {...ROUNDED} stroke={color} strokeWidth={3.5} />
    </G>
  )
}
