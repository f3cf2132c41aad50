// Each figure stands on the origin, about 62 high.
import type { ReactNode } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'
import { ROUNDED } from '@/components/map/inks'
import { MARK } from '@/constants/mark'
import { useColors } from '@/hooks/useColors'
import { usePictureColors } from './usePictureColors'

const STRIDES = {
  landing: {
    limbs: 'M0-28l13 8-2 17h4M0-28l-8 13-14-4-1 4M4-45l9 9 9-6M4-45l-12 2-5 10',
    shorts: 'M6-24L0-28l-3 6',
  },
  pushing: {
    limbs: 'M0-28l15 3-7 13 4 2M0-28l-5 14-9 10 3 2M4-45l10 6 6-9M4-45l-13 4 1 10',
    shorts: 'M7-26L0-28l-2 6',
  },
}

interface RacerProps {
  transform: string
  stride: keyof typeof STRIDES
  shirt: string
  skin: string
}

export function Racer({ transform, stride, shirt, skin }: RacerProps): ReactNode {
  const { cloth, white } = usePictureColors()
  const { limbs, shorts } = STRIDES[stride]
  return (
    <G transform={transform} {...ROUNDED}>
      <Path d={limbs} stroke={skin} strokeWidth={4.5} />
      <Path d={shorts} stroke={cloth} strokeWidth={8.5} />
      <Path d="M4-44L1-33" stroke={shirt} strokeWidth={11.5} />
      <Rect x={-7.5} y={-40} width={7} height={5.5} rx={1} fill={white} transform="rotate(12)" />
      <Circle cx={7.5} cy={-56} r={5.5} fill={skin} />
      <Path d="M1.7-57a5.8 5.8 0 0 1 11.4-1.6l4 .4V-57z" fill={shirt} />
    </G>
  )
}

/** Dressed for November, with the cowbell held high. */
export function Spectator({ transform }: { transform: string }): ReactNode {
  const { accent } = useColors()
  const { brass, cloth, ink, tanSkin } = usePictureColors()
  return (
    <G transform={transform} {...ROUNDED}>
      <Path d="M-8-3h3l2-24M4-3h2L3-27" stroke={cloth} strokeWidth={5.5} />
      <Path d="M-4-44l-10-7-4-11M4-44l10-6 4-10" stroke={accent} strokeWidth={5.5} />
      <Path d="M-7-44q0-5 7-5t7 5l2 20H-9z" fill={accent} />
      <Circle cy={-56} r={5.5} fill={tanSkin} />
      <Path d="M-6-57a6 6 0 0 1 12 0zM0-62a2.2 2.2 0 1 1 .1 0z" fill={cloth} />
      <Path d="M-4-49h8l1 11" stroke={brass} strokeWidth={3.5} />
      <Path
        d={MARK.path}
        fill={brass}
        stroke={ink}
        strokeOpacity={0.35}
        strokeWidth={0.4}
        transform="translate(-18.5 -64) rotate(125) scale(1.1) translate(-14 -3)"
      />
      <Circle cx={-18.5} cy={-64} r={2.8} fill={tanSkin} />
      <Circle cx={18.7} cy={-62} r={2.8} fill={tanSkin} />
    </G>
  )
}
