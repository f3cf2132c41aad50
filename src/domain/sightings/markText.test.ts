import fc from 'fast-check'
import { expect, it } from 'vitest'
import { readMark } from './markText'
import { TIMING_MARKS } from './timingMarks'

const read = (typed) => {
  const reading = readMark(typed)
  return reading.kind === 'mark' ? reading.mark.name : reading.message
}

it.each(
  Object.entries({
    'Mile 13': '13|mile 13|13 mi|13M|M13|13 miles|13th mile|the 13-mile mark|mile #13|13.0|１３|١٣',
    '10K': '10k|10 km|10K|km 10|10 kilometres|6.2|6.2 mi|\u200e10k\u00a0',
    '30K': '30|30k',
    Half: 'half|HALF|Halfway|half marathon|13.1|13,1|13.1 mi|21.1|21k|21.0975 km|½',
    'Mile 25.2': '25.2|25.2M',
    'Mile 26': '26|26 mi',
    Finish: 'finish|finish line|26.2|42|42.2k|42.195 km',
  }).flatMap(([name, forms]) => forms.split('|').map((typed) => [typed, name])),
)('reads %j as %s', (typed, name) => expect(read(typed)).toBe(name))

it.each([5, 10, 15, 20, 25])('asks whether a bare %i is miles or kilometers', (figure) => {
  expect(read(String(figure))).toBe(`Miles or kilometers? Pick Mile ${figure} or ${figure}K.`)
})

it.each(['0', '27', 'mile 30', '8k', '13k', '13.5', '45 km'])('has no split at %j', (typed) => {
  expect(read(typed)).toMatch(/^No split is taken there/)
})

it.each(['bridge', '-5', 'mile 10 km', '1:52'])('cannot read %j', (typed) => {
  expect(read(typed)).toMatch(/^That doesn't read as a mark/)
})

it("reads every mark's name back, in any case and spacing", () => {
  const gap = fc.constantFrom('', ' ', '  ', '\u00a0')
  fc.assert(
    fc.property(fc.constantFrom(...TIMING_MARKS), gap, fc.boolean(), (mark, space, isUpper) => {
      const spaced = mark.name.replace(/ |(?=K)|^|$/g, space)
      expect(readMark(isUpper ? spaced.toUpperCase() : spaced)).toEqual({ kind: 'mark', mark })
    }),
    { numRuns: 500 },
  )
})

it('gives a real mark or a message for any text', () => {
  const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.,kmi ]{1,6}$/))
  fc.assert(
    fc.property(typed, (text) => {
      const reading = readMark(text)
      return reading.kind === 'mark' ? TIMING_MARKS.includes(reading.mark) : reading.message !== ''
    }),
    { numRuns: 1000 },
  )
})
