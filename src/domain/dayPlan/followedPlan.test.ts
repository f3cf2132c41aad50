import { expect, it } from 'vitest'
import { atlas } from '@/data/atlas'
import { bestPlanOf, following, twoRunners } from '../../../test/support/dayPlans'
import { aSighting, at, JANUARY, planOf, spotOf } from '../../../test/support/raceDay'
import { withHeading } from '../edits/whereabouts'
import { situationOf } from '../situation'
import { MINUTE } from '../time'
import { followedPlan } from './followedPlan'
import { chosenStopsOf, hasSameStops } from './itinerary'

const adopted = following(twoRunners())
const [, jonas] = adopted.runners
const sawMaya = { ...adopted, sightings: [aSighting('bay-ridge', '10:18')] }

const followedAt = (data, now) =>
  followedPlan(atlas, situationOf(atlas, data, now, 'off'), data.runners)
const lostAt = (data, now) =>
  followedAt(data, now).lost.map(({ chance }) => `${chance.runner.name} at ${chance.spot.id}`)

it('is the plan that was adopted, until the day is over', () => {
  expect(hasSameStops(followedAt(adopted, JANUARY), bestPlanOf(adopted))).toBe(true)
  expect(followedAt(adopted, at('18:00'))).toBeNull()
  expect(followedAt(twoRunners(), JANUARY)).toBeNull()
})

it('loses nothing while the spectator waits out a watch window', () => {
  const dashboard = (now) => planOf(sawMaya, now, { runner: jonas })
  const { watchUntil } = spotOf(dashboard(at('10:18')), 'bay-ridge').passing
  for (let now = at('10:18'); now <= watchUntil; now += MINUTE)
    expect(lostAt(sawMaya, now)).toEqual([])
  expect(spotOf(dashboard(watchUntil), 'atlantic')).toMatchObject({
    chosen: true,
    state: 'too late',
  })
})

it('loses a stop when its leave time goes by, unless the spectator set off', () => {
  expect(lostAt(adopted, at('9:20:59'))).toEqual([])
  expect(lostAt(adopted, at('9:21'))).toEqual(['Maya at bay-ridge'])
  const onTheWay = withHeading(adopted, 'maya', planOf(adopted, at('9:20')).hero.target, at('9:20'))
  expect(lostAt(onTheWay, at('10:05'))).toEqual([])
})

it('names the stop that a fast runner costs, and the best plan from there holds', () => {
  const early = aSighting('bay-ridge', '10:54', { runnerId: 'jonas' })
  const broken = { ...sawMaya, sightings: [...sawMaya.sightings, early] }
  expect(lostAt(broken, at('10:54'))[0]).toBe('Jonas at atlantic')
  const stops = chosenStopsOf(bestPlanOf(broken, at('10:54')))
  expect(lostAt({ ...broken, stops }, at('10:54'))).toEqual([])
})

it('finds a clash between stops that each dashboard calls reachable', () => {
  const stops = [
    { runnerId: 'jonas', spotId: 'bay-ridge' },
    { runnerId: 'maya', spotId: 'williamsburg' },
  ]
  expect(followedAt({ ...adopted, stops }, JANUARY).lost).toMatchObject([
    { from: 'Bay Ridge', chance: { state: 'reachable', spot: { id: 'williamsburg' } } },
  ])
})
