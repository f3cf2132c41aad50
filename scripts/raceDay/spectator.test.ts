import { describe, expect, it } from 'vitest'
import { goalPace } from '@/domain/pace'
import { MINUTE } from '@/domain/time'
import { aRunner, at, straightCourse } from '../../test/support/raceDay'
import { HABITS, spectate, type Day } from './spectator'
import { countSightings, timedTrips, tripFigures } from './summary'

// A 4:00 runner from 9:45 passes these at about 10:42, 10:53 and 12:07, and finishes at 13:45.
const course = straightCourse([10_000, 12_000, 25_000], 35)

function aDay({ minutesBehind = 0, trainDelay = 0 } = {}): Day {
  const runner = aRunner()
  return {
    runner,
    stationId: 'home',
    passesAt: ({ courseMeters }) =>
      at('9:45') + Math.round(courseMeters * goalPace(runner.goalSeconds)) + minutesBehind * MINUTE,
    arrivesAt: ({ journey }, leftAt) => leftAt + (journey.trip.minutes + trainDelay) * MINUTE,
  }
}

const outcomes = (day: Day, habits = HABITS.cheerstop) =>
  spectate(course, day, habits).map(({ spot, outcome }) => `${spot.id} ${outcome}`)

describe('the simulated spectator', () => {
  it('sees an even runner at every spot that the card sends them to', () => {
    expect(outcomes(aDay())).toEqual(['10000 seen', '25000 seen', '42195 seen'])
  })

  it('leaves at each leave time, from the spot before', () => {
    const day = aDay()
    const departures: [string, number][] = []
    const arrivesAt: Day['arrivesAt'] = (move, leftAt) => {
      departures.push([move.journey.origin.name, leftAt - move.journey.leaveBy])
      return day.arrivesAt(move, leftAt)
    }
    spectate(course, { ...day, arrivesAt }, HABITS.cheerstop)
    expect(departures).toEqual([
      ['home', 0],
      ['Spot 10000', 0],
      ['Spot 25000', 0],
    ])
  })

  it('misses a runner who passes before a late train, even one that outlasts the window', () => {
    expect(outcomes(aDay({ trainDelay: 10 }))[0]).toBe('10000 early')
    expect(outcomes(aDay({ trainDelay: 60 }))[0]).toBe('10000 early')
  })

  it('gives up when the window ends, or 10 minutes after the range with the plain formulas', () => {
    expect(outcomes(aDay({ minutesBehind: 12 }), HABITS.plain)[0]).toBe('10000 seen')
    expect(outcomes(aDay({ minutesBehind: 13 }), HABITS.plain)[0]).toBe('10000 late')
    expect(outcomes(aDay({ minutesBehind: 18 }), HABITS.plain)[1]).toBe('25000 late')
    expect(outcomes(aDay({ minutesBehind: 18 })).slice(0, 2)).toEqual(['10000 late', '25000 seen'])
  })

  it('who obeys every alert sets off a lead early, and sees no fewer', () => {
    expect(outcomes(aDay({ trainDelay: 10 }), HABITS.obedient)[0]).toBe('10000 seen')
    for (let minutesBehind = 0; minutesBehind <= 30; minutesBehind++) {
      const seen = (habits) => countSightings(spectate(course, aDay({ minutesBehind }), habits))
      expect(seen(HABITS.obedient)).toBeGreaterThanOrEqual(seen(HABITS.cheerstop))
    }
  })

  it('heads to the finish area when nothing is in reach, which is not a timed trip', () => {
    const visits = spectate(straightCourse([10_000, 40_000]), aDay(), HABITS.cheerstop)
    expect(visits.at(-1)).toMatchObject({ outcome: 'early', hadLeaveTime: false })
    expect(tripFigures(timedTrips(visits))).toMatchObject({ trips: 2, 'missed %': 0 })
    expect(countSightings(visits)).toBe(2)
  })
})
