/** Where Arabic, Persian, Devanagari, Bengali and Thai keyboards keep their zero. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50]

/** Direction marks and zero-width spaces, which come along unseen when text is pasted. */
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

function westernDigit(character: string): string {
  const code = character.charCodeAt(0)
  const zero = ZEROS.find((first) => code >= first && code <= first + 9)
  return zero === undefined ? character : String(code - zero)
}

/** A typed or pasted figure in one form: Western digits, lower case and single spaces. */
export function plainFigure(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/[^ -~]/g, westernDigit)
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
}
