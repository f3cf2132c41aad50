// Reads the runner form's text fields as people really type and paste them.
import { countGraphemes } from 'unicode-segmenter/grapheme'
import { plainFigure } from '@/utils/typedText'
import { LIMITS } from '../records'

/** What to store, or why the entry cannot be stored. */
export type Reading<Value> = { value: Value } | { message: string }

/** Twice the longest emoji. Text with more than this for each character is refused unread. */
const MOST_UNITS_PER_CHARACTER = 32
const LONGEST_BIB_TEXT = 60

/** Controls, zero-width spaces and direction overrides. Joiners stay: emoji and Persian need them. */
const STRAY = /[^\P{Cc}\s]|[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u

const BIB_LABEL = /^(?:bib ?)?(?:number|no|nr|n°)?[.:# ]*/
const THOUSANDS = /^(?:\d{1,3}|\d,\d\d)(?:[,.'’٬ ]\d{3})+$/

/** One tidy line, empty when nothing in it can be seen, or null when it is over the limit. */
function oneLine(typed: string, characters: number): string | null {
  if (typed.length > characters * MOST_UNITS_PER_CHARACTER) return null
  const line = typed.replace(STRAY, '').replace(/\s+/g, ' ').trim().normalize('NFC')
  if (!VISIBLE.test(line)) return ''
  return countGraphemes(line) > characters ? null : line
}

export function readName(typed: string): Reading<string> {
  const name = oneLine(typed, LIMITS.nameCharacters)
  if (name === null) {
    return { message: `Shorten the name to ${LIMITS.nameCharacters} characters or fewer.` }
  }
  return name ? { value: name } : { message: "Enter your runner's name." }
}

export function readLookFor(typed: string): Reading<string> {
  const value = oneLine(typed, LIMITS.lookForCharacters)
  return value === null
    ? { message: `Shorten this to ${LIMITS.lookForCharacters} characters or fewer.` }
    : { value }
}

/** A mark between digits counts only as a thousands separator, so "12, 34" is never bib 1234. */
export function readBib(typed: string): Reading<string | null> {
  const tooLong = { message: `A bib has at most ${LIMITS.bibDigits} digits. Check the number.` }
  if (typed.length > LONGEST_BIB_TEXT) return tooLong
  const text = plainFigure(typed)
  if (text === '') return { value: null }

  const number = text.replace(BIB_LABEL, '')
  const digits = THOUSANDS.test(number) ? number.replace(/\D/g, '') : number
  if (!/^\d+$/.test(digits)) return { message: "Enter only the bib's digits, like 12345." }
  return digits.length > LIMITS.bibDigits ? tooLong : { value: digits }
}
