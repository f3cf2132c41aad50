import { expect, it } from 'vitest'
import { atlas } from '@/data/atlas'
import { aRunner, aSighting, at } from '../../../test/support/raceDay'
import { reviewSighting, reviewStart } from './sightingReview'

const atlantic = aSighting('atlantic', '10:58')
const review = (spotId, clock, earlier = [], changes = { id: 'new' }) =>
  reviewSighting(atlas, aRunner(), earlier, aSighting(spotId, clock, changes), at('15:00'))
const NO_QUESTIONS = {
  kind: 'allowed',
  replaces: null,
  conflicts: [],
  otherWave: null,
  oddPace: null,
}

it('asks nothing about an ordinary sighting', () => {
  expect(review('bay-ridge', '10:26')).toEqual(NO_QUESTIONS)
  expect(review('williamsburg', '11:33', [atlantic])).toEqual(NO_QUESTIONS)
})

it('refuses a time at or before the start, or in the future', () => {
  expect(review('bay-ridge', '9:45')).toEqual({ kind: 'refused', reason: 'before-start' })
  expect(review('finish', '15:00:01')).toEqual({ kind: 'refused', reason: 'future' })
})

it('ignores a double tap, and offers to replace on a later one', () => {
  expect(review('atlantic', '10:58:02', [atlantic])).toEqual({ kind: 'repeat' })
  expect(review('atlantic', '11:02', [atlantic])).toEqual({ ...NO_QUESTIONS, replaces: atlantic })
})

it('lets an edit replace itself', () => {
  expect(review('atlantic', '11:02', [atlantic], { id: atlantic.id })).toEqual(NO_QUESTIONS)
})

it('treats a split at the same distance as the same place', () => {
  const split = aSighting('km-30', '12:40', { courseMeters: 30_000 })
  expect(review('east-harlem', '12:40:20', [split]).replaces).toBe(split)
})

it('finds a conflict of order in both directions', () => {
  expect(review('bay-ridge', '11:00', [atlantic]).conflicts).toEqual([atlantic])
  expect(review('williamsburg', '10:58', [atlantic]).conflicts).toEqual([atlantic])
  expect(review('bay-ridge', '11:00', [{ ...atlantic, runnerId: 'jonas' }]).conflicts).toEqual([])
})

it('asks about a pace under 2:00 or over 15:00 a kilometer', () => {
  const verdict = (clock) => review('13452', clock, [atlantic]).oddPace?.verdict
  expect(['10:59:59', '11:00', '11:13', '11:13:01'].map(verdict)).toEqual([
    'fast',
    undefined,
    undefined,
    'slow',
  ])
  expect(review('sunset-park', '10:57', [atlantic]).oddPace.verdict).toBe('fast')
})

it('offers the wave that a first sighting fits', () => {
  expect(review('atlantic', '10:23').otherWave.id).toBe('1')
  expect(review('bay-ridge', '10:56').otherWave.id).toBe('3')
  expect(review('bay-ridge', '11:31').otherWave.id).toBe('4')
  expect(review('harlem', '13:30').otherWave).toBeNull()
  expect(review('williamsburg', '12:05', [atlantic]).otherWave).toBeNull()
})

const movedToWave = (waveId, sightings, clock = '12:00') =>
  reviewStart(atlas, aRunner(), aRunner({ waveId }), sightings, at(clock))

it('checks the sightings again against a new start', () => {
  const bayRidge = aSighting('bay-ridge', '10:19')
  expect(movedToWave('4', [atlantic, bayRidge])).toMatchObject({
    kept: [atlantic],
    lost: [bayRidge],
    oddPace: { verdict: 'fast' },
  })
})

it('moves an elapsed split with the start, but not into the future', () => {
  const split = aSighting('10000', '10:43', { elapsed: true })
  expect(movedToWave('3', [split]).kept).toEqual([{ ...split, seenAt: at('11:18') }])
  expect(movedToWave('3', [split], '11:00').lost).toEqual([split])
})
