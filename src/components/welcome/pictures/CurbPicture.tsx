import type { ReactNode } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'
import { Illustration } from '@/components/guide/drawings/Illustration'
import { ROUNDED } from '@/components/map/inks'
import { bibSwatches } from '@/constants/theme'
import { useColors } from '@/hooks/useColors'
import { CANVAS } from './canvas'
import { Racer, Spectator } from './People'
import { Rowhouses } from './Rowhouses'
import { usePictureColors } from './usePictureColors'

const DESCRIPTION =
  'A street cut open. A subway train overtakes the runners above it, and a spectator is already up the stairs, ringing a cowbell.'

const STREET = 160
const TUNNEL = `M0 196H222l24-19h34v7${'h-8v8'.repeat(7)}h-28v12H0z`
const RAILING = 'M246 176v-38M280 176v-38M246 158h34M254.5 158v18M263 158v18M271.5 158v18'
const CARS = 'M-4 205H58v38H-4zM62 205H176q14 0 16 14l1 24H62z'
const CAR_WINDOWS =
  'M2 213h20v12H2zM30 213h20v12H30zM70 213h20v12H70zM100 213h7v12h-7zM111 213h7v12h-7zM128 213h20v12h-20zM174 213h7q5 1 6 12h-13z'
const WHEELS = [28, 42, 78, 92, 160, 174]

export function CurbPicture(): ReactNode {
  const { accent, accentOnGlass, accentText, accentTint } = useColors()
  const paint = usePictureColors()
  const { blue, orange, pink } = bibSwatches
  return (
    <Illustration description={DESCRIPTION} ground={accentTint} {...CANVAS}>
      <Circle cx={300} cy={62} r={36} fill={paint.window} />
      <Rowhouses ground={STREET} />
      <Rect {...CANVAS} y={STREET} fill={paint.road} />
      <Rect {...CANVAS} y={177} fill={paint.earth} />
      <Path d={TUNNEL} fill={paint.tunnel} />

      {WHEELS.map((x) => (
        <Circle key={x} cx={x} cy={246} r={5} fill={paint.road} />
      ))}
      <Path d="M0 252H196" stroke={paint.road} strokeWidth={2} />
      <Path d={CARS} fill={paint.steel} />
      <Path d={CAR_WINDOWS} fill={paint.tunnel} />
      <Path d="M0 233H58M62 233H96M122 233H184" stroke={accent} strokeWidth={4} />
      <Path d="M96 243v-34h26v34M109 209v34" fill="none" stroke={paint.ink} opacity={0.3} />
      <Rect x={155} y={213} width={12} height={12} rx={4} fill={paint.brass} />
      <Circle cx={189} cy={233} r={2.5} fill={paint.brass} />

      <G {...ROUNDED} stroke={accentOnGlass} strokeWidth={3}>
        <Path d="M201 226h10q5 0 9-4l34-34" strokeDasharray={[0.1, 7]} />
        <Path d="M251 183h8v8" />
      </G>
      <Path d={RAILING} {...ROUNDED} stroke={accentText} strokeWidth={2} />
      <Circle cx={246} cy={135} r={4.5} fill={accent} />
      <Circle cx={280} cy={135} r={4.5} fill={accent} />

      <Racer transform="translate(42 170)" stride="pushing" shirt={blue} skin={paint.deepSkin} />
      <Racer transform="translate(96 171)" stride="landing" shirt={pink} skin={paint.tanSkin} />
      <Racer
        transform="translate(152 173) scale(1.1)"
        stride="pushing"
        shirt={orange}
        skin={paint.deepSkin}
      />
      <Spectator transform="translate(324 173) scale(1.25)" />
    </Illustration>
  )
}
