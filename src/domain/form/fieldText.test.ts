import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { readBib, readLookFor, readName } from './fieldText'

const CHARACTERS = ['a', 'e\u0301', '李', '한', 'م', 'कि', '🇰🇪', '🏃🏽‍♀️', '👨‍👩‍👧‍👦']
const UNSEEN = [...' \t\n\0\u00a0\u200b\u200c\u200d\u202e\u2800\u3164\ufe0f\ufeff\u{e0020}']
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }))
const seenCharacters = (text) => [...new Intl.Segmenter().segment(text)].length

describe.each([
  ['a name', readName, 40, { message: "Enter your runner's name." }],
  ['what to look for', readLookFor, 80, { value: '' }],
])('%s', (_field, read, limit, whenEmpty) => {
  it.each([
    ['  Maya \n Okafor\t', 'Maya Okafor'],
    ['\u202eMaya\u200b', 'Maya'],
    ['Jose\u0301', 'José'],
    ['علی\u200cرضا', 'علی\u200cرضا'],
    ['<b>O’Neil & Co</b>', '<b>O’Neil & Co</b>'],
  ])('reads %j as %j', (typed, value) => expect(read(typed)).toEqual({ value }))

  it('counts characters as a person would', () => {
    const nearLimit = { minLength: limit - 1, maxLength: limit + 2 }
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...CHARACTERS), nearLimit), (characters) => {
        expect(read(` ${characters.join('')} `)).toEqual(
          characters.length > limit
            ? { message: expect.stringContaining(`${limit} characters`) }
            : { value: characters.join('').normalize() },
        )
      }),
    )
  })

  it('takes what cannot be seen for nothing', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...UNSEEN) }), (typed) => {
        expect(read(typed)).toEqual(whenEmpty)
      }),
    )
  })

  it('refuses a huge paste, even one that is a single character', () => {
    expect(read(`a${'\u0301'.repeat(1_000_000)}`).message).toMatch(/^Shorten/)
  })

  it('stores only what fits and reads back unchanged', () => {
    fc.assert(
      fc.property(anyText, (typed) => {
        const { value } = read(typed)
        fc.pre(value !== undefined)
        expect(seenCharacters(value)).toBeLessThanOrEqual(limit)
        expect(read(value)).toEqual({ value })
      }),
      { numRuns: 1000 },
    )
  })
})

describe('a bib', () => {
  it.each(['#12,345', 'No. 12 345', '№12.345', 'Bib #: 12’345', '１２３４５', '١٢٬٣٤٥', '१२३४५'])(
    'reads %j as 12345',
    (typed) => expect(readBib(typed)).toEqual({ value: '12345' }),
  )

  it('is optional', () => expect(readBib(' \u200b')).toEqual({ value: null }))

  it.each(['#', '12a45', '-12', '12.5', '12, 34', '1e5', '12O45'])('refuses %j', (typed) =>
    expect(readBib(typed).message).toMatch(/only the bib's digits/),
  )

  it.each(['1234567', '1,234,567', '1'.repeat(1_000_000)])(
    'cuts no digit off long bib %#',
    (typed) => expect(readBib(typed).message).toMatch(/at most 6 digits/),
  )

  it('reads any number as any country writes it', () => {
    const locales = [
      'en-US',
      'de-DE',
      'de-CH',
      'fr-FR',
      'en-IN',
      'ar-EG',
      'fa-IR',
      'bn-BD',
      'th-u-nu-thai',
    ]
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 999_999 }),
        fc.constantFrom(...locales),
        fc.constantFrom('', '#', 'No. ', ' BIB '),
        (bib, locale, label) => {
          expect(readBib(label + bib.toLocaleString(locale))).toEqual({ value: String(bib) })
        },
      ),
      { numRuns: 500 },
    )
  })

  it('gives up to six digits, nothing or a message, whatever is typed', () => {
    const figures = fc.string({ unit: fc.constantFrom(...'0123456789#,. no') })
    fc.assert(
      fc.property(fc.oneof(figures, anyText), (typed) => {
        const { value, message } = readBib(typed)
        return message ? value === undefined : value === null || /^\d{1,6}$/.test(value)
      }),
      { numRuns: 2000 },
    )
  })
})
