import { expect, it } from 'vitest'
import { atlas } from '@/data/atlas'
import { aSighting, at } from '../../../test/support/raceDay'
import { progressOf } from '../pace'
import { isSplit, likelyMarks, sightingPlaceName, TIMING_MARKS } from './timingMarks'

it("keeps every mark apart from the spots, even at a spot's distance", () => {
  for (const { id, name, courseMeters } of TIMING_MARKS) {
    const split = aSighting(id, '12:00', { courseMeters })
    expect([isSplit(atlas, split), sightingPlaceName(atlas, split)]).toEqual([true, name])
  }
  expect(sightingPlaceName(atlas, aSighting('east-harlem', '12:00'))).toBe('East Harlem')
})

it.each([
  ['9:00', 'Mile 1, Mile 2, 5K, 10K'],
  ['12:02', 'Mile 12, 20K, Mile 13, Half'],
  ['18:00', '40K, Mile 25.2, Mile 26, Finish'],
])('offers the marks just passed at %s', (clock, names) => {
  const marks = likelyMarks(progressOf(at('10:00'), 4 * 3600, []), at(clock))
  expect(marks.map(({ name }) => name).join(', ')).toBe(names)
})
