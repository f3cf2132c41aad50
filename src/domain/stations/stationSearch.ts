import { distance } from 'fastest-levenshtein'
import type { Station } from '../atlas'
import { termsOf } from './stationTerms'
import type { StationTerms } from './stationTerms'
import { inFull, spellingsOf, splitWords } from './stationWords'

/** What a typed word earns a station, by how it matches. */
const POINTS = { word: 10, line: 8, prefix: 7, typo: 5, area: 4, passedOver: 0, none: -Infinity }
/** Earned for each word typed in the name's own order, and once more for the whole name. */
const ORDER_POINTS = 2
/** Anything shorter resembles too many names to guess at. */
const SHORTEST_LOOSE_WORD = 4

/** Words that people add, as in "East 86th Street station", and that a name need not have. */
const OPTIONAL_WORDS = splitWords(
  'street avenue east west station subway stop terminal trains line nyc the at and of on',
)

type Scorer = (terms: StationTerms) => number

interface TypedWord {
  text: string
  /** "5" may be on its way to 59, but "5th" and "5 av" are not. */
  mayGrow: boolean
  /** The 7 of "7th" or "7 av" is no line. */
  mayBeLine: boolean
}

const hasDigit = (text: string): boolean => /\d/.test(text)
const sortedLetters = (word: string): string => [...word].sort().join('')

function readQuery(query: string): TypedWord[] {
  return splitWords(query).map((text, i, all) => {
    const next = all[i + 1]
    const isOrdinal = new RegExp(`\\b${text}(st|nd|rd|th)`, 'i').test(query)
    return {
      text,
      mayGrow: !hasDigit(text) || (next === undefined && !isOrdinal),
      mayBeLine: !isOrdinal && !['avenue', 'street'].includes(inFull(next ?? '')),
    }
  })
}

/** One slip, a swap of letters, or two slips in a long word. The word may still be half typed. */
function isMisspelling(typed: string, word: string): boolean {
  if (typed.length < SHORTEST_LOOSE_WORD || hasDigit(typed)) return false
  const start = word.slice(0, typed.length)
  const slips = Math.min(distance(typed, word), distance(typed, start))
  if (slips !== 2) return slips < 2
  return typed.length >= 2 * SHORTEST_LOOSE_WORD || sortedLetters(typed) === sortedLetters(start)
}

function wordPoints({ text, mayGrow }: TypedWord, word: string, allowTypos: boolean): number {
  const spellings = spellingsOf(word)
  if (spellings.includes(text)) return POINTS.word
  if (mayGrow && spellings.some((spelling) => spelling.startsWith(text))) return POINTS.prefix
  if (allowTypos && spellings.some((spelling) => isMisspelling(text, spelling))) return POINTS.typo
  return POINTS.none
}

function byWord(typed: TypedWord, allowTypos: boolean): Scorer {
  // Names share most of their words, so each is compared only once.
  const compared = new Map<string, number>()
  function pointsFor(word: string): number {
    const points = compared.get(word) ?? wordPoints(typed, word, allowTypos)
    compared.set(word, points)
    return points
  }
  const fits = (word: string): boolean => pointsFor(word) > 0
  const unmatched = OPTIONAL_WORDS.some(fits) ? POINTS.passedOver : POINTS.none

  return ({ words, lines, area }) =>
    Math.max(
      ...words.map(pointsFor),
      typed.mayBeLine && lines.includes(typed.text) ? POINTS.line : unmatched,
      area.some(fits) ? POINTS.area : unmatched,
    )
}

function orderPoints(typed: readonly TypedWord[], name: readonly string[]): number {
  let points = 0
  let expected = 0
  for (const word of typed) {
    const place = name.findIndex((part) => wordPoints(word, part, false) > 0)
    if (place === expected) points += ORDER_POINTS
    if (place >= 0) expected = place + 1
  }
  const isWholeName = name.every((part, i) => part === inFull(typed[i]?.text ?? ''))
  return isWholeName ? points + ORDER_POINTS : points
}

function byWords(typed: readonly TypedWord[], allowTypos: boolean): Scorer {
  const scorers = typed.map((word) => byWord(word, allowTypos))
  return (terms) => {
    const points = scorers.reduce((sum, score) => (sum < 0 ? sum : sum + score(terms)), 0)
    return points > 0 ? points + orderPoints(typed, terms.name) : points
  }
}

/** "Bayridge" and "De Kalb" differ from their stations only in the spaces. */
function ignoringSpaces(typed: readonly TypedWord[]): Scorer {
  const letters = typed.map(({ text }) => inFull(text)).join('')
  const isTelling = letters.length >= SHORTEST_LOOSE_WORD && !hasDigit(letters)
  return ({ name }) => (isTelling && name.join('').includes(letters) ? POINTS.word : POINTS.none)
}

/** Ties go to the station with more lines, then to the shorter name. */
function rank(stations: readonly Station[], score: Scorer): Station[] {
  return stations
    .map((station) => ({ station, points: score(termsOf(station)) }))
    .filter(({ points }) => points > 0)
    .sort(
      (a, b) =>
        b.points - a.points ||
        b.station.routes.length - a.station.routes.length ||
        a.station.name.length - b.station.name.length,
    )
    .map(({ station }) => station)
}

/**
 * The stations that fit what was typed, best first: any words of the name, whole or half typed,
 * with or without a line, avenue or borough. It guesses at slips only when nothing fits as typed.
 * An empty query gives every station.
 */
export function searchStations(stations: readonly Station[], query: string): Station[] {
  if (query.trim() === '') return [...stations]
  const typed = readQuery(query)
  for (const score of [byWords(typed, false), ignoringSpaces(typed), byWords(typed, true)]) {
    const found = rank(stations, score)
    if (found.length > 0) return found
  }
  return []
}

/** Does the work that the first keystroke would otherwise wait for. */
export function prepareSearch(stations: readonly Station[]): void {
  stations.forEach(termsOf)
}
