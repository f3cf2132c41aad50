// Properties that hold for any runner, any sightings and any place, on the real course.
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { atlas } from '@/data/atlas'
import { aRunner, aSighting, at, planOf, someData, startingAt } from '../../test/support/raceDay'
import { breakdownOf } from './breakdown'
import { withoutSightings, withSightings } from './edits/sightings'
import { isMove } from './spotPlan'
import { MINUTE, roundMinute } from './time'

const between = (min, max) => fc.integer({ min, max })
const spotId = fc.constantFrom(...atlas.spots.map(({ id }) => id))
const degrees = (min, max) => between(min * 1e4, max * 1e4).map((value) => value / 1e4)
const sighting = fc
  .tuple(spotId, between(at('9:00'), at('20:00')))
  .map(([id, seenAt]) => aSighting(id, '9:00', { seenAt }))

const anyData = fc
  .record({
    runners: fc
      .record({
        waveId: between(1, 5).map(String),
        goalSeconds: between(7200, 36_000),
        bibColor: fc.constantFrom(null, 'orange', 'pink'),
      })
      .map((changes) => [aRunner(changes)]),
    sightings: fc.uniqueArray(sighting, { selector: ({ id }) => id, maxLength: 4 }),
    settings: fc.record({ bufferMinutes: between(0, 19), allowances: fc.boolean() }),
    whereabouts: fc.oneof(
      fc.constantFrom(...atlas.stations).map(({ id }) => startingAt(id)),
      spotId.map((id) => ({ checkIn: { spotId: id, at: at('6:00') } })),
      fc
        .record({ lat: degrees(40.5, 41), lng: degrees(-74.125, -73.75) })
        .map((point) => ({ fix: { ...point, at: at('23:00') } })),
    ),
  })
  .map(someData)

const always = (name, check) =>
  it(name, () =>
    fc.assert(fc.property(anyData, between(at('6:00'), at('22:00')), check), { numRuns: 500 }),
  )
const movesOf = (data, now) => planOf(data, now).spots.filter(isMove)

function expectNoLater(data, now, looser, stricter) {
  const [before, after] = [looser, stricter].map((changes) =>
    movesOf({ ...data, settings: { ...data.settings, ...changes } }, now),
  )
  after.forEach(({ journey }, index) =>
    expect(journey.leaveBy).toBeLessThanOrEqual(before[index].journey.leaveBy),
  )
}

always('pass times rise along the course', (data, now) => {
  for (const end of ['earliest', 'center', 'latest', 'watchFrom', 'watchUntil']) {
    const times = movesOf(data, now).map(({ passing }) => passing[end])
    expect(times).toEqual([...times].sort((a, b) => a - b))
  }
})

always('the watch window contains the range', (data, now) => {
  for (const { passing } of movesOf(data, now)) {
    expect(passing.watchFrom).toBeLessThanOrEqual(passing.earliest)
    expect(passing.watchUntil).toBeGreaterThanOrEqual(passing.latest)
  }
})

always('more buffer never leaves later', (data, now) => {
  expectNoLater(data, now, {}, { bufferMinutes: data.settings.bufferMinutes + 1 })
})

always('allowances never leave later', (data, now) => {
  expectNoLater(data, now, { allowances: false }, { allowances: true })
})

always('the breakdown adds up from the leave time to the range', (data, now) => {
  for (const move of movesOf(data, now)) {
    const minutes = breakdownOf(move).reduce((sum, part) => sum + part.minutes, 0)
    expect(move.journey.leaveBy + minutes * MINUTE).toBe(roundMinute(move.passing.earliest))
  }
})

always('undoing a sighting restores the plan', (data, now) => {
  const added = [aSighting('harlem', '9:00', { id: 'added', seenAt: now })]
  expect(planOf(withoutSightings(withSightings(data, added), added), now)).toEqual(
    planOf(data, now),
  )
})

always('the order of entry does not matter', (data, now) => {
  const reversed = { ...data, sightings: [...data.sightings].reverse() }
  expect(planOf(reversed, now)).toEqual(planOf(data, now))
})

always('every figure is a finite number', (data, now) => {
  const figures = []
  JSON.stringify(planOf(data, now), (_key, value) => {
    if (typeof value === 'number') figures.push(value)
    return value
  })
  expect(figures.filter((figure) => !Number.isFinite(figure))).toEqual([])
})
