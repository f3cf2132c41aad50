/** The pictures that content may name. components/guide/symbols.ts draws each. */
export type SymbolName =
  | 'accessibility'
  | 'alcohol'
  | 'backpack'
  | 'bag'
  | 'battery'
  | 'bib'
  | 'blanket'
  | 'bottle'
  | 'bus'
  | 'card'
  | 'chair'
  | 'clock'
  | 'closed'
  | 'clothes'
  | 'cooler'
  | 'drone'
  | 'exit'
  | 'eye'
  | 'fireworks'
  | 'flag'
  | 'glass'
  | 'medal'
  | 'meeting'
  | 'night'
  | 'noSignal'
  | 'pet'
  | 'phone'
  | 'pin'
  | 'signs'
  | 'spray'
  | 'stairs'
  | 'stroller'
  | 'suitcase'
  | 'tent'
  | 'ticket'
  | 'umbrella'
  | 'walk'
  | 'weapon'
  | 'works'

export interface Item {
  symbol: SymbolName
  title: string
}

export interface Fact extends Item {
  text: string
  /** It tells of a place that a spectator should keep away from. */
  keepAway?: boolean
}
