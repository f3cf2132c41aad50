// Reads a station's name and what someone types for it into the same plain words.

/** Each word in full, then its other spellings. Saint joins Street because "St" is either. */
const SPELLINGS = [
  'street st sts str streets saint',
  'avenue av ave avs aves avenues',
  'boulevard blvd',
  'broadway bway',
  'center ctr centre',
  'drive dr',
  'east e',
  'fort ft',
  'heights hts',
  'highway hwy',
  'junction jct',
  'lane ln',
  'mount mt',
  'north n',
  'park pk',
  'parkway pkwy',
  'place pl',
  'point pt',
  'road rd',
  'square sq',
  'turnpike tpke',
  'washington wash',
  'west w',
  '1 first one',
  '2 second two',
  '3 third three',
  '4 fourth four',
  '5 fifth five',
  '6 sixth six',
  '7 seventh seven',
  '8 eighth eight',
  '9 ninth nine',
  '14 fourteenth',
  '15 fifteenth',
  '18 eighteenth',
  '20 twentieth twenty',
  '30 thirtieth thirty',
  '40 fortieth forty',
  '50 fiftieth fifty',
  '60 sixtieth sixty',
  '70 seventieth seventy',
  '80 eightieth eighty',
  '90 ninetieth ninety',
].map((line) => line.split(' '))

const SPELLINGS_BY_WORD = new Map(SPELLINGS.flatMap((all) => all.map((word) => [word, all])))

export function spellingsOf(word: string): readonly string[] {
  return SPELLINGS_BY_WORD.get(word) ?? [word]
}

export const inFull = (word: string): string => spellingsOf(word)[0] ?? word

/** Lowercase words and bare numbers: "W. 4th" is w and 4, and "Forty-Second" is 42. */
export function splitWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/(\d)(?:st?|nd?|rd?|th?)\b|(\d)(?:nd|rd|th)/g, '$1$2 ')
    .replace(/\b([a-z]+ty)[ -]?([a-z]+)/g, (words, tens: string, ones: string) => {
      const digits = /^(\d)0 (\d)$/.exec(`${inFull(tens)} ${inFull(ones)}`)
      return digits ? digits.slice(1).join('') : words
    })
  return plain.match(/[a-z]+|\d+/g) ?? []
}
