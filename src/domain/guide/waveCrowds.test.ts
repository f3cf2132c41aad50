import { expect, it } from 'vitest'
import { atlas } from '@/data/atlas'
import { aRunner, aSighting, at, format, someData } from '../../../test/support/raceDay'
import { entrantsOf } from '../entrants'
import { RACE_METERS } from '../pace'
import { waveCrowds } from './waveCrowds'

const crowdsAt = (courseMeters: number, data = someData()) =>
  waveCrowds(
    atlas.waves(2027),
    { whole: [3, 6], middle: [4, 5] },
    entrantsOf(atlas, data, 2027),
    courseMeters,
  )

const marksOf = ({ crowds }) =>
  crowds.map(({ marks }) => marks.map((mark) => format.clock(mark.at)))

it('spreads each wave over its finish times, in proportion to the distance', () => {
  const [first, , , , last] = crowdsAt(RACE_METERS / 2).crowds
  expect([first.whole, first.middle, last.whole].map(format.range)).toEqual([
    '10:40–12:10',
    '11:10–11:40',
    '13:00–14:30',
  ])
})

it('marks a runner in their wave, and none from another year', () => {
  const runners = [aRunner({ id: 'old', raceYear: 2026 }), aRunner()]
  expect(marksOf(crowdsAt(RACE_METERS, someData({ runners })))).toEqual([[], ['13:45'], [], [], []])
})

it('follows sightings, both behind them and ahead', () => {
  const data = someData({ sightings: [aSighting('10000', '10:55')] })
  expect(marksOf(crowdsAt(5000, data))[1]).toEqual(['10:20'])
  expect(marksOf(crowdsAt(20_000, data))[1]).toEqual(['12:05'])
})

it.each(atlas.spots)('fits the fastest and the slowest on a short axis at $name', (spot) => {
  const runners = [
    aRunner({ waveId: '1', goalSeconds: 2 * 3600, startOverride: at('8:00') }),
    aRunner({ id: 'slow', waveId: '5', goalSeconds: 10 * 3600 }),
  ]
  const { crowds, axis, ticks } = crowdsAt(spot.courseMeters, someData({ runners }))
  expect(axis.earliest).toBeLessThanOrEqual(crowds[0].marks[0].at)
  expect(axis.latest).toBeGreaterThanOrEqual(crowds[4].marks[0].at)
  expect(ticks[0]).toBe(axis.earliest)
  expect(ticks.at(-1)).toBeLessThanOrEqual(axis.latest)
  expect(ticks.length).toBeLessThanOrEqual(5)
})
