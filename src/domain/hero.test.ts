import { describe, expect, it } from 'vitest'
import { atlas } from '@/data/atlas'
import { spotById } from '@/data/spots'
import {
  aRunner,
  aSighting,
  at,
  JANUARY,
  planOf,
  someData,
  spotOf,
  startingAt,
} from '../../test/support/raceDay'
import { withoutRunner } from './edits/runners'
import { withMiss, withStopChosen } from './edits/stops'
import { withCheckIn, withFix, withHeading, withoutHeading } from './edits/whereabouts'
import { currentSpot } from './plan'
import { DAY, MINUTE } from './time'

const heroAt = (data, now, options) => planOf(data, now, options).hero
const card = (...given) => {
  const { kind, target } = heroAt(...given)
  return target ? `${kind} ${target.spot.id}` : kind
}
const choosing = (data, spotId, runnerId = 'maya') =>
  withStopChosen(data, { runnerId, spotId }, true)

const atHome = someData()
const toWilliamsburg = spotOf(planOf(atHome, at('8:00')), 'williamsburg')
const { leaveBy } = toWilliamsburg.journey
const { latest, watchUntil } = toWilliamsburg.passing

describe('from a starting station', () => {
  it('offers the first spot months ahead', () => {
    expect(heroAt(atHome, JANUARY)).toMatchObject({ kind: 'leave', urgent: false, slipped: null })
    expect(card(atHome, JANUARY)).toBe('leave bay-ridge')
  })

  it('still gives a leave time when the station is beside a spot', () => {
    const data = someData({ whereabouts: startingAt('L08') })
    expect(card(data, at('7:00'))).toBe('leave bay-ridge')
    expect(card(data, at('11:20'))).toBe('leave williamsburg')
  })

  it('turns urgent inside the alert lead', () => {
    expect(heroAt(atHome, leaveBy - 6 * MINUTE).urgent).toBe(false)
    expect(heroAt(atHome, leaveBy - 5 * MINUTE).urgent).toBe(true)
  })

  it('moves on when a leave time slips by, and offers the spot that it left', () => {
    expect(card(atHome, leaveBy)).toBe('leave williamsburg')
    expect(card(atHome, leaveBy + MINUTE)).toBe('leave long-island-city')
    expect(heroAt(atHome, leaveBy + MINUTE).slipped.spot.id).toBe('williamsburg')
  })

  it('points to the finish area when nothing is reachable, until that window is over', () => {
    expect(card(atHome, at('13:30'))).toBe('finish-area finish')
    expect(card(atHome, at('18:00'))).toBe('finished')
    expect(card(atHome, at('12:00') + 100 * DAY)).toBe('finished')
  })

  it('considers only chosen stops while one is reachable', () => {
    const data = choosing(atHome, 'williamsburg')
    expect(card(data, at('8:00'))).toBe('leave williamsburg')
    expect(card(data, leaveBy + MINUTE)).toBe('leave long-island-city')
  })
})

it('asks for an origin, unless the runner has finished', () => {
  const lost = someData({ whereabouts: {} })
  expect(heroAt(lost, at('9:00'), { status: 'off' })).toEqual({
    kind: 'no-origin',
    reason: 'location-off',
  })
  expect(card(lost, at('18:00'))).toBe('finished')
})

describe('on the way', () => {
  const onTheWay = withHeading(atHome, 'maya', toWilliamsburg, leaveBy)
  const { dueAt } = onTheWay.whereabouts.heading

  it('holds the spot past its leave time, and arrives when due', () => {
    expect(card(onTheWay, dueAt - 1)).toBe('on-the-way williamsburg')
    expect(card(onTheWay, dueAt)).toBe('at-spot williamsburg')
    expect(card(withoutHeading(onTheWay), leaveBy + MINUTE)).toBe('leave long-island-city')
  })

  it('holds the spot and its steps while passing another', () => {
    const now = leaveBy + 5 * MINUTE
    const plan = planOf(withFix(onTheWay, atlas, { ...spotById('long-island-city'), at: now }), now)
    expect(plan.hero.kind).toBe('on-the-way')
    expect(plan.hero.target.journey.origin.name).toBe('14 St-Union Sq')
    expect(currentSpot(plan).spot.id).toBe('williamsburg')
  })

  it('has not arrived while a newer position says otherwise', () => {
    const late = withFix(onTheWay, atlas, { lat: 40.7345, lng: -73.99, at: dueAt + MINUTE })
    expect(card(late, dueAt + MINUTE)).toBe('on-the-way williamsburg')
  })

  it('leaves the spectator at the spot when its runner is deleted', () => {
    const runner = aRunner({ id: 'jonas', waveId: '3' })
    expect(card(withoutRunner(onTheWay, 'maya'), dueAt, { runner })).toBe('at-spot williamsburg')
  })

  it('holds for another runner too, unless they have other stops', () => {
    const runner = aRunner({ id: 'jonas', waveId: '3' })
    expect(card(onTheWay, leaveBy, { runner })).toBe('on-the-way williamsburg')
    expect(card(choosing(onTheWay, 'harlem', 'jonas'), leaveBy, { runner })).toBe('leave harlem')
  })
})

describe('at a spot', () => {
  const here = withCheckIn(atHome, 'williamsburg', at('11:15'))

  it('stays through the watch window, and says when the runner may be late', () => {
    expect(heroAt(here, latest).target).toMatchObject({ state: 'reachable', mayBeLate: false })
    expect(heroAt(here, watchUntil)).toMatchObject({ kind: 'at-spot', target: { mayBeLate: true } })
    expect(spotOf(planOf(here, watchUntil + 1), 'williamsburg').state).toBe('passed')
  })

  it('names as the next move what the card shows once the window ends', () => {
    const { nextMove } = heroAt(here, at('11:20'))
    const { target } = heroAt(here, Math.ceil(watchUntil / MINUTE) * MINUTE)
    expect([nextMove.spot, nextMove.journey.leaveBy]).toEqual([target.spot, target.journey.leaveBy])
  })

  it('gives way to stops chosen elsewhere', () => {
    expect(card(choosing(here, 'harlem'), at('11:20'))).toBe('leave harlem')
    const both = choosing(choosing(here, 'harlem'), 'williamsburg')
    expect(heroAt(both, at('11:20')).nextMove.spot.id).toBe('harlem')
  })

  it('moves on at once after a sighting or a miss', () => {
    const seen = planOf({ ...here, sightings: [aSighting('williamsburg', '11:31')] }, at('11:31'))
    expect(seen.hero).toMatchObject({ kind: 'leave', slipped: null })
    expect(seen.spots.slice(3, 5).map(({ state }) => state)).toEqual(['passed', 'seen'])
    const missed = withMiss(
      here,
      { runnerId: 'maya', spotId: 'williamsburg' },
      toWilliamsburg.passing,
      at('11:31'),
    )
    expect(heroAt(missed, at('11:31')).kind).toBe('leave')
  })

  it('stays after all when a split shows that a missed runner is still to come', () => {
    const missed = withMiss(
      here,
      { runnerId: 'maya', spotId: 'williamsburg' },
      toWilliamsburg.passing,
      at('11:40'),
    )
    const splitAt = (clock) => ({ ...missed, sightings: [aSighting('15000', clock)] })
    expect(card(splitAt('11:28'), at('11:41'))).toBe('at-spot williamsburg')
    expect(heroAt(splitAt('11:13'), at('11:41')).kind).toBe('leave')
  })

  it('is finished once seen at the finish', () => {
    expect(card({ ...here, sightings: [aSighting('finish', '13:40')] }, at('13:40'))).toBe(
      'finished',
    )
  })
})

it('takes the spot whose range is nearest as the current one', () => {
  expect(currentSpot(planOf(atHome, at('10:43'))).spot.id).toBe('sunset-park')
})
