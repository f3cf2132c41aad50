import { expect, it } from 'vitest'
import { spotById } from '@/data/spots'
import { format } from '../../../test/support/raceDay'
import { runnerNote } from './runnerNote'

it('gives the distance, corner and side of each spot, in course order', () => {
  const note = runnerNote(['williamsburg', 'bay-ridge'].map(spotById), 'orange', format)
  expect(note.split('\n').slice(1)).toEqual([
    'Km 5.8: Fourth Avenue & Bay Ridge Avenue, on your left (west side).',
    'Km 18.4: Bedford Avenue & North 7th Street, on your right (east side).',
  ])
})

it("asks for the bib's color when the side depends on it", () => {
  expect(runnerNote([spotById('atlantic')], null, format)).toMatch(
    /left if your bib is orange, or your right if it's blue or pink\.\nWhich color is your bib\?$/,
  )
})
