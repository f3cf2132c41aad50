import type { ReactNode } from 'react'
import { Ellipse, G, Path, Rect } from 'react-native-svg'
import { Illustration } from '@/components/guide/drawings/Illustration'
import { ROUNDED } from '@/components/map/inks'
import { MapText } from '@/components/map/MapText'
import { MARK } from '@/constants/mark'
import { useColors } from '@/hooks/useColors'
import { CANVAS } from './canvas'
import { usePictureColors } from './usePictureColors'

const DESCRIPTION = 'Between a coffee and a bagel, a phone rings with the alert “Time to leave.”'

const RINGING = 'M108 34q-7 11-5 24M96 27q-10 16-7 34M252 34q7 11 5 24M264 27q10 16 7 34'
const WALLPAPER =
  'M128 206v-24h12v-12h14v18h8v-26h5v-12h3v-14h2v14h3v12h5v30h10v-20l8-9 8 9v12h10v-8h16v30q0 14-14 14h-76q-14 0-14-14z'
const STEAM = 'M-7-74c-7-8 6-11 0-20M7-74c-7-8 6-11 0-20'
const GREEK_KEY = `M-20-48${'v-6h6v3h-3v3h5.5'.repeat(5)}`
const SEEDS = 'M-26-25l3-2M-17-32l3-1M-15-23h3M-2-22h3M11-24l3 1M15-33l3 1M24-26l2 2'

export function AlertPicture(): ReactNode {
  const { accent, accentText, accentTint, onAccent } = useColors()
  const paint = usePictureColors()
  return (
    <Illustration description={DESCRIPTION} ground={accentTint} {...CANVAS}>
      <Rect {...CANVAS} y={204} fill={paint.table} />
      <Path d={RINGING} {...ROUNDED} stroke={accentText} strokeWidth={3} />

      <Ellipse cx={180} cy={227} rx={62} ry={6} fill={paint.trim} />
      <Rect x={122} y={18} width={116} height={208} rx={20} fill={paint.ink} />
      <Rect x={128} y={24} width={104} height={196} rx={14} fill={paint.earth} />
      <Rect x={166} y={31} width={28} height={8} rx={4} fill={paint.ink} />
      <Path d={WALLPAPER} fill={accent} opacity={0.45} />

      <G transform="translate(72 68)">
        <Rect y={4} width={216} height={58} rx={16} fill={paint.trim} />
        <Rect width={216} height={58} rx={16} fill={paint.white} />
        <Rect x={11} y={11} width={36} height={36} rx={10} fill={accent} />
        <Path d={MARK.path} fill={onAccent} transform="translate(16 16) scale(1.08)" />
        <MapText center={{ x: 58, y: 21 }} size={17} fill={paint.ink} textAnchor="start">
          Time to leave
        </MapText>
        <Path d="M61 41h78m12 0h42" {...ROUNDED} stroke={paint.steel} strokeWidth={6} />
      </G>

      <G transform="translate(62 238)" {...ROUNDED}>
        <Ellipse rx={28} ry={5} fill={paint.trim} />
        <Path d={STEAM} stroke={accentText} strokeWidth={2.5} opacity={0.4} />
        <Path d="M-26-62h52L18 0h-36z" fill={paint.cupBlue} />
        <Path d="M-26-63h52" stroke={paint.white} strokeWidth={6} />
        <Path d={GREEK_KEY} stroke={paint.white} strokeWidth={1.2} />
        <Path d="M-15-40h30l-3 28h-24z" fill={paint.white} />
        <Path d="M0-18c-13-9-6-19 0-12 6-7 13 3 0 12z" fill={paint.crust} />
      </G>

      <G transform="translate(298 236)" {...ROUNDED}>
        <Ellipse cy={2} rx={48} ry={9} fill={paint.trim} />
        <Ellipse cy={-2} rx={48} ry={10} fill={paint.steel} />
        <Rect x={-35} y={-18} width={70} height={19} rx={10} fill={paint.crust} />
        <Path d="M-33-16q33 9 66 0" stroke={paint.white} strokeWidth={7} />
        <Path d="M-36-20c0-26 72-26 72 0q-36 10-72 0z" fill={paint.crust} />
        <Ellipse cy={-31} rx={9} ry={3} fill={paint.deepSkin} />
        <Path d={SEEDS} stroke={paint.white} strokeWidth={1.6} />
      </G>
    </Illustration>
  )
}
