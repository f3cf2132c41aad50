import type { ReactNode } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'
import { MapText } from '@/components/map/MapText'
import { bibSwatches, fonts, palettes } from '@/constants/theme'
import { BIB_PARTS, BLANK_BIB, type BibPartId } from '@/data/guide/bib'
import { BIB_COLORS, LIMITS, type BibColor } from '@/domain/records'
import { useColors } from '@/hooks/useColors'
import { Illustration } from './Illustration'

export interface BibDetails {
  bib: string | null
  waveId: string | null
  bibColor: BibColor | null
}

const WIDTH = 272
const HEIGHT = 144
const SHEET = { x: 36, y: 2, width: 200, height: 140, rx: 10 }
const BAND = { top: 34, bottom: 102, slant: 24 }
const PIN_HOLES = [48, 224].flatMap((cx) => [14, 131].map((cy) => ({ cx, cy })))
const DOT_RADIUS = 11
/** A bib is white paper in either theme. */
const PAPER = palettes.light
const PRINT = { size: 12, fontFamily: fonts.mono, fill: PAPER.text }

/** Where each number sits, and how far its line reaches into the bib. */
const POINTERS: Record<BibPartId, { x: number; y: number; edge: number; tip: number }> = {
  number: { x: 12, y: 68, edge: 36, tip: 50 },
  color: { x: 260, y: 46, edge: 236, tip: 224 },
  wave: { x: 12, y: 118, edge: 36, tip: 58 },
  corral: { x: 260, y: 118, edge: 236, tip: 214 },
}

/** From a slanted edge to the band's right end, so that each stripe covers part of the last. */
function stripe(share: number): string {
  const left = SHEET.x + share * SHEET.width
  const lean = share > 0 ? BAND.slant / 2 : 0
  return `M${left + lean} ${BAND.top}H${SHEET.x + SHEET.width}V${BAND.bottom}H${left - lean}Z`
}

export function BibPicture({ bib, waveId, bibColor }: BibDetails): ReactNode {
  const colors = useColors()
  const number = bib?.replace(/\D/g, '').slice(0, LIMITS.bibDigits)
  const stripes = bibColor ? [bibColor] : BIB_COLORS
  const description =
    `Illustration of a bib: ${number ? `number ${number}` : 'the number'} ` +
    `on ${bibColor ?? 'blue, orange or pink'}, ` +
    `with ${waveId ? `wave ${waveId}` : 'the wave'} and the corral letter.`
  return (
    <Illustration description={description} width={WIDTH} height={HEIGHT}>
      <Rect {...SHEET} fill={PAPER.card} />
      {stripes.map((color, index) => (
        <Path key={color} d={stripe(index / stripes.length)} fill={bibSwatches[color]} />
      ))}
      <Rect {...SHEET} fill="none" stroke={PAPER.border} strokeWidth={1.5} />
      {PIN_HOLES.map((hole, index) => (
        <Circle key={index} {...hole} r={3} fill={colors.page} stroke={PAPER.border} />
      ))}
      <MapText {...PRINT} center={{ x: WIDTH / 2, y: 18 }} fill={PAPER.quiet}>
        ILLUSTRATION
      </MapText>
      <MapText
        center={{ x: WIDTH / 2, y: 68 }}
        size={38}
        fontFamily={fonts.bold}
        fill={PAPER.text}
        letterSpacing={-1.5}
      >
        {number || BLANK_BIB.number}
      </MapText>
      <MapText {...PRINT} center={{ x: 65, y: 118 }} textAnchor="start">
        {`WAVE ${waveId || BLANK_BIB.wave}`}
      </MapText>
      <MapText {...PRINT} center={{ x: 207, y: 118 }} textAnchor="end">
        {`CORRAL ${BLANK_BIB.corral}`}
      </MapText>
      {BIB_PARTS.map(({ id }, index) => {
        const { x, y, edge, tip } = POINTERS[id]
        return (
          <G key={id}>
            <Path d={`M${x} ${y}H${edge}`} stroke={colors.text} />
            <Path d={`M${edge} ${y}H${tip}`} stroke={PAPER.text} />
            <Circle cx={tip} cy={y} r={2} fill={PAPER.text} />
            <Circle cx={x} cy={y} r={DOT_RADIUS} fill={colors.text} />
            <MapText center={{ x, y }} size={12} fill={colors.onText}>
              {index + 1}
            </MapText>
          </G>
        )
      })}
    </Illustration>
  )
}
