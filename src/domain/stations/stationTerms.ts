import type { Station } from '../atlas'
import { inFull, splitWords } from './stationWords'

/** What else people call a station, by a part of its name. */
const NICKNAMES = Object.entries({
  'Atlantic Av-Barclays': 'Pacific',
  'Columbus Circle': 'Central Park South',
  'Grand Central': 'GCT',
  Hostos: 'Grand Concourse',
  'Malcolm X Plaza': 'Central Park North',
  'Mets-Willets': 'Citi Field',
  'Penn Station': 'Pennsylvania Moynihan Madison Square Garden',
  'South Ferry': 'Staten Island',
  'World Trade Center': 'WTC',
  WTC: 'World Trade Center',
})

/** The avenues that lines follow in Manhattan, which names leave out: "86th and Lexington". */
const AVENUES = Object.entries({
  '1': 'Broadway Seventh',
  '6': 'Lexington',
  C: 'Eighth',
  F: 'Sixth',
  Q: 'Second',
  R: 'Broadway',
})

/** The words that a station can be found by. */
export interface StationTerms {
  name: string[]
  /** The words of the name and of any nickname. */
  words: string[]
  lines: string[]
  /** Its borough and avenue. */
  area: string[]
}

function readTerms({ name, routes, borough }: Station): StationTerms {
  const words = splitWords(name).map(inFull)
  const nicknames = NICKNAMES.filter(([part]) => name.includes(part))
  const avenues = AVENUES.filter(([line]) => borough === 'Manhattan' && routes.includes(line))
  return {
    name: words,
    words: [...words, ...nicknames.flatMap(([, nickname]) => splitWords(nickname))],
    lines: routes.map((route) => route.toLowerCase()),
    area: splitWords([borough, ...avenues.map(([, avenue]) => avenue)].join(' ')),
  }
}

const known = new WeakMap<Station, StationTerms>()

/** Read once, and kept for every keystroke. */
export function termsOf(station: Station): StationTerms {
  const terms = known.get(station) ?? readTerms(station)
  known.set(station, terms)
  return terms
}
