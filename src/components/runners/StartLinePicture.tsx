import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { MARK } from '@/constants/mark'
import { bibSwatches } from '@/constants/theme'
import { useColors } from '@/hooks/useColors'

const SIZE = { width: 360, height: 200 }
const DECK = 150

const SKYLINE =
  'M0 150v-26h18v-14h16v22h14v-12h40v8h16v-30h16v20h14v-34h6v-14h3v-16h2v16h3v14h6v40h14v-18h20v24h16v-38l10-10 10 10v30h16v-12h18v18h44v-24h18v14h16v-8h24v40z'
const TOWER = 'M-10 200V28h20v172h-5V46a5 5 0 0 0-10 0v154z'
const TOWERS = [64, 296]
const CABLE = 'M-168 30Q-52 190 64 30Q180 190 296 30Q412 190 528 30'
/** The cable's height at `x`: a parabola between each pair of towers. */
const sag = (x: number): number => 110 - 80 * (((x + 168) % 232) / 116 - 1) ** 2
const HANGERS = Array.from({ length: 25 }, (_, index) => 6 + index * 14.5)
  .filter((x) => !TOWERS.includes(x))
  .map((x) => `M${x} ${sag(x)}V${DECK}`)
  .join('')

const LIMBS = 'M0-18l8 6-2 11M0-18l-5 9-9-1M3-29l6 6 6-4M3-29l-8 1-4 6'
const RUNNERS = [
  { x: 122, shirt: bibSwatches.blue },
  { x: 178, shirt: bibSwatches.pink },
  { x: 238, shirt: bibSwatches.orange },
]

/** Runners crossing the bridge from the start, under a cowbell sun. */
export function StartLinePicture(): ReactNode {
  const { accent, accentText, accentTint, onAccent, text } = useColors()
  return (
    <View accessible role="img" aria-label="Three runners cross a bridge" style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}>
        <Rect {...SIZE} fill={accentTint} />
        <Circle cx={196} cy={44} r={26} fill={accent} />
        <Path d={MARK.path} fill={onAccent} transform="translate(178 26) scale(1.5)" />
        <Path d={SKYLINE} fill={accent} opacity={0.16} />
        <Rect {...SIZE} y={DECK} fill={accent} opacity={0.35} />
        <Path d={HANGERS} stroke={accentText} strokeWidth={0.75} opacity={0.35} />
        <Path d={CABLE} stroke={accentText} strokeWidth={2} fill="none" />
        {TOWERS.map((x) => (
          <Path key={x} d={TOWER} fill={accentText} transform={`translate(${x} 0)`} />
        ))}
        <Rect y={DECK} width={SIZE.width} height={8} fill={accentText} />
        {RUNNERS.map(({ x, shirt }) => (
          <G key={x} transform={`translate(${x} ${DECK - 1}) scale(1.2)`} strokeLinecap="round">
            <Path d={LIMBS} stroke={text} strokeWidth={3} strokeLinejoin="round" fill="none" />
            <Path d="M3-29L0-19" stroke={shirt} strokeWidth={7} />
            <Circle cx={5.5} cy={-38} r={4} fill={text} />
          </G>
        ))}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({ frame: { aspectRatio: SIZE.width / SIZE.height } })
