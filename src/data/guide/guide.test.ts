import { expect, it } from 'vitest'
import { BIB_COLORS } from '@/domain/records'
import { standingSide } from '@/domain/sides'
import { spotById, spots } from '../spots'
import { stationById } from '../stations'
import { FOURTH_AVENUE } from './bib'
import { STEP_FREE_NOTES } from './gettingAround'

it.each(BIB_COLORS)('draws %s on the side of Fourth Avenue that trips lead to', (color) => {
  const { compass, runnerSide } = standingSide(spotById('bay-ridge'), color)
  expect(FOURTH_AVENUE[compass].colors).toContain(color)
  expect(FOURTH_AVENUE[compass].hand).toContain(runnerSide)
})

it('explains exactly the stations that are partly step-free', () => {
  const partly = spots.filter(({ stationId }) => stationById(stationId).stepFree === 'partly')
  expect(Object.keys(STEP_FREE_NOTES)).toEqual(partly.map(({ id }) => id))
})
