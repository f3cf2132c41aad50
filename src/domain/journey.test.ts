import { describe, expect, it } from 'vitest'
import { atlas } from '@/data/atlas'
import { spotById } from '@/data/spots'
import {
  aRunner,
  aSighting,
  at,
  format,
  planOf,
  someData,
  spotOf,
  startingAt,
  straightCourse,
} from '../../test/support/raceDay'
import { breakdownOf } from './breakdown'
import { movedBy } from './geo'
import { journeyFor } from './journey'
import { MINUTE, minutesUntil } from './time'

describe('the leave time', () => {
  const world = straightCourse([16_878])
  const fromHome = (changes) =>
    someData({
      runners: [aRunner({ waveId: '1', goalSeconds: 15_000 })],
      whereabouts: startingAt('home'),
      ...changes,
    })
  const leaveBy = (minutes, watchFrom, allowances = true) => {
    const passing = { earliest: at('12:00'), watchFrom: at(watchFrom) }
    const settings = { bufferMinutes: 5, allowances }
    return format.clock(journeyFor(null, { kind: 'walk', minutes }, passing, settings).leaveBy)
  }

  it('counts the buffer once', () => {
    expect(leaveBy(40, '12:00')).toBe('11:15')
    // Travel of 40 minutes with the buffer inside it is a trip of 35.
    expect(leaveBy(35, '12:00')).toBe('11:20')
  })

  it('makes room for an early runner only beyond the buffer, and only with allowances', () => {
    expect(leaveBy(40, '11:57')).toBe('11:15')
    expect(leaveBy(40, '11:50')).toBe('11:10')
    expect(leaveBy(40, '11:50', false)).toBe('11:15')
  })

  it('rounds down from the exact range', () => {
    const data = fromHome({
      sightings: [aSighting('a-split', '10:00:20', { courseMeters: 8439 })],
      settings: { allowances: false },
    })
    const { journey } = planOf(data, at('10:03'), { world }).hero.target
    expect(journey.leaveBy).toBe(at('10:08'))
    expect(minutesUntil(journey.leaveBy, at('10:03'))).toBe(5)
  })

  it('holds through its own minute', () => {
    const state = (clock) => spotOf(planOf(fromHome(), at(clock), { world }), '16878').state
    expect(['10:06:59', '10:07'].map(state)).toEqual(['reachable', 'too late'])
  })

  it('adds the walk to the nearest station', () => {
    const fix = { ...movedBy(world.station('home'), 400, 0), at: at('8:00') }
    const plan = planOf(fromHome({ whereabouts: { fix } }), at('8:00'), { world })
    expect(spotOf(plan, '16878').journey.leaveBy).toBe(at('9:59'))
  })

  it('does not send someone who is at the spot to its station', () => {
    const fix = { ...world.spots[0].walkPath[1], at: at('10:35') }
    const { hero } = planOf(fromHome({ whereabouts: { fix } }), at('10:35'), { world })
    expect(hero).toMatchObject({ kind: 'at-spot', target: { spot: { id: '16878' } } })
    expect(hero.target.journey).toMatchObject({ trip: { minutes: 0 }, bufferMinutes: 0 })
  })
})

describe('a trip on the real course', () => {
  const moveTo = (spotId, whereabouts, changes) =>
    spotOf(planOf(someData({ whereabouts, ...changes }), at('8:00')), spotId)
  const atSpot = (spotId) => ({ checkIn: { spotId, at: at('8:00') } })
  const beside = (spotId, meters, turn) => {
    const spot = spotById(spotId)
    return { fix: { ...movedBy(spot, meters, spot.runnerBearingDeg + turn), at: at('8:00') } }
  }

  it('adds the wait for trains only with allowances', () => {
    const [withWait, plain] = [true, false].map(
      (allowances) => moveTo('bay-ridge', startingAt('635'), { settings: { allowances } }).journey,
    )
    const ride = atlas.rideTime('635', 'R42')
    expect(ride.waitMinutes).toBeGreaterThan(5)
    expect(plain.trip.minutes).toBe(ride.minutes + 3)
    expect(plain.leaveBy - withWait.leaveBy).toBe(ride.waitMinutes * MINUTE)
  })

  it("starts from a spot with that spot's own walk", () => {
    const parts = breakdownOf(moveTo('mott-haven', atSpot('east-harlem')))
    expect(parts[0]).toEqual({ kind: 'walk-to-station', minutes: 10 })
  })

  it('is a walk when that is quicker', () => {
    expect(moveTo('harlem', atSpot('east-harlem')).journey.trip.kind).toBe('walk')
  })

  it('never walks over a river', () => {
    const acrossTheHarlemRiver = { fix: { lat: 40.8075, lng: -73.9345, at: at('8:00') } }
    expect(moveTo('mott-haven', acrossTheHarlemRiver).journey.trip.kind).toBe('subway')
  })

  it('never walks across the course, and so follows the bib on Fourth Avenue', () => {
    const kind = (turn, bibColor) =>
      moveTo('sunset-park', beside('sunset-park', 300, turn), { runners: [aRunner({ bibColor })] })
        .journey.trip.kind
    expect([kind(90, 'blue'), kind(-90, 'blue')]).toEqual(['walk', 'subway'])
    expect([kind(90, 'orange'), kind(-90, 'orange')]).toEqual(['subway', 'walk'])
  })

  it('allows for screening on a walk to the finish', () => {
    const move = moveTo('finish', beside('finish', 600, -90))
    expect(move.journey.trip.kind).toBe('walk')
    expect(breakdownOf(move)).toContainEqual({ kind: 'screening', minutes: 10 })
  })
})
