import fc from 'fast-check'
import { expect, it } from 'vitest'
import versionOne from '../../test/fixtures/storage/version-1.json'
import { at, planOf } from '../../test/support/raceDay'
import { FRESH_DATA } from './records'
import { fromStoredText, toStoredText } from './storedData'

const { version: _version, ...sample } = versionOne
const read = (changes) => fromStoredText(JSON.stringify({ ...versionOne, ...changes }))

it('opens the sample of version 1 whole, and reads back what it writes', () => {
  expect(read()).toEqual({ data: sample, flaw: null })
  expect(fromStoredText(toStoredText(sample))).toEqual({ data: sample, flaw: null })
})

it('gives settings that were never stored their defaults', () => {
  const { data, flaw } = read({ settings: { leadMinutes: 0, onboarded: true } })
  expect(data.settings).toEqual({ ...FRESH_DATA.settings, leadMinutes: 0, onboarded: true })
  expect([data.runners, flaw]).toEqual([sample.runners, null])
})

it('loses only the bad record or setting', () => {
  const { data, flaw } = read({
    runners: [{ ...sample.runners[0], goalSeconds: 'fast' }, sample.runners[1]],
    settings: { ...sample.settings, bufferMinutes: 99 },
  })
  expect(flaw).toBe('damaged')
  expect(data.runners).toEqual([sample.runners[1]])
  expect(data.settings).toEqual({ ...sample.settings, bufferMinutes: 5 })
})

it('reads what it knows of a newer version', () => {
  expect(read({ version: 2, cheers: [] })).toEqual({ data: sample, flaw: 'newer' })
})

it('keeps every whole runner of a text that is cut at any point', () => {
  const text = toStoredText(sample)
  for (let length = 0; length < text.length; length++) {
    const cut = text.slice(0, length)
    const whole = sample.runners.filter((runner) => cut.includes(JSON.stringify(runner)))
    const { data, flaw } = fromStoredText(cut)
    expect(flaw).toBe('damaged')
    expect(data.runners).toEqual(expect.arrayContaining(whole))
    expect(sample.runners).toEqual(expect.arrayContaining(data.runners))
    expect(sample.sightings).toEqual(expect.arrayContaining(data.sightings))
  }
})

it('keeps the rest, and still plans, when any one part has the wrong shape', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(sample)), fc.jsonValue(), (part, value) => {
      const { data } = read({ [part]: value })
      expect({ ...data, [part]: null }).toEqual({ ...sample, [part]: null })
      expect(planOf(data, at('11:30'), { runner: sample.runners[0] }).spots).toHaveLength(12)
    }),
    { numRuns: 500 },
  )
})

it('calls any other text damaged', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (text) => {
      expect(fromStoredText(text)).toMatchObject({ data: { runners: [] }, flaw: 'damaged' })
    }),
    { numRuns: 500 },
  )
})
