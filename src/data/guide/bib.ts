import type { BibColor } from '@/domain/records'
import type { Fact } from './types'

export interface Roadway {
  title: string
  hand: string
  colors: readonly BibColor[]
}

/** The parts of a bib, in the order of the drawing's numbers. */
export const BIB_PARTS = [
  { id: 'number', title: 'Number', text: 'Finds them in the official tracker.' },
  { id: 'color', title: 'Color', text: 'Blue, orange or pink. Sets their side of Fourth Avenue.' },
  { id: 'wave', title: 'Wave', text: '1 to 5. Sets their start time.' },
  { id: 'corral', title: 'Corral', text: 'A to F. Their starting pen within the wave.' },
] as const

export type BibPartId = (typeof BIB_PARTS)[number]['id']

export const BIB_NOTE =
  'Runners learn all four around mid-October. A real bib may be laid out differently.'

/** Drawn in place of what the app was not told. */
export const BLANK_BIB = { number: '00000', wave: '1–5', corral: 'A–F' } as const

/** The roadway of each color until the three routes merge. Runners head north. */
export const FOURTH_AVENUE: Record<'west' | 'east', Roadway> = {
  west: { title: 'West side', hand: "Runner's left", colors: ['orange'] },
  east: { title: 'East side', hand: "Runner's right", colors: ['blue', 'pink'] },
}

export const FOURTH_AVENUE_FACTS: readonly Fact[] = [
  {
    symbol: 'pin',
    title: 'Pink joins at Bay Ridge Parkway',
    text: 'Wait any farther south and you miss them.',
  },
  {
    symbol: 'signs',
    title: 'All merge at Flatbush Avenue',
    text: 'From there on, the color no longer matters.',
  },
]
