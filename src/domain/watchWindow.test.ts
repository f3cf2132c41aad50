import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { windowModel } from '@/data/windowModel'
import { METERS_PER_MILE, passRange, progressOf, RACE_METERS, type Progress } from './pace'
import { LIMITS } from './records'
import { HOUR, MINUTE, onRaceDay } from './time'
import { watchWindow } from './watchWindow'

const GUN = onRaceDay(2027, { hour: 9, minute: 10 })

/** Sightings are pairs of meters and minutes after the gun. */
function runner(goalHours: number, ...sightings: [number, number][]) {
  return progressOf(
    GUN,
    goalHours * 3600,
    sightings.map(([courseMeters, minutes]) => ({ courseMeters, seenAt: GUN + minutes * MINUTE })),
  )
}

function timesAt(progress: Progress, courseMeters: number) {
  const range = passRange(progress, courseMeters)
  return { ...range, ...watchWindow(windowModel, progress, courseMeters, range) }
}

/** The window in minutes after the gun, and how far it reaches past each end of the range. */
function minutesAt(progress: Progress, courseMeters: number) {
  const { watchFrom, watchUntil, earliest, latest } = timesAt(progress, courseMeters)
  return {
    from: (watchFrom - GUN) / MINUTE,
    until: (watchUntil - GUN) / MINUTE,
    sooner: (earliest - watchFrom) / MINUTE,
    longer: (watchUntil - latest) / MINUTE,
  }
}

function expectBetween(value: number, min: number, max: number) {
  expect(value).toBeGreaterThanOrEqual(min)
  expect(value).toBeLessThanOrEqual(max)
}

describe('the watch window, for any runner', () => {
  const RUNS = { numRuns: 3000 }
  const meters = fc.integer({ min: 1, max: RACE_METERS })
  const goal = fc.integer(LIMITS.goalSeconds)
  const wildSighting = fc.record({
    courseMeters: meters,
    seenAt: fc.integer({ min: GUN - HOUR, max: GUN + 15 * HOUR }),
  })
  const likelySighting = fc
    .tuple(meters, fc.integer({ min: 300, max: 420 }))
    .map(([courseMeters, pace]) => ({ courseMeters, seenAt: GUN + courseMeters * pace }))
  const anyProgress = fc
    .tuple(goal, fc.array(fc.oneof(wildSighting, likelySighting), { maxLength: 6 }))
    .map(([goalSeconds, sightings]) => progressOf(GUN, goalSeconds, sightings))

  it('contains the range, in whole milliseconds', () => {
    fc.assert(
      fc.property(anyProgress, meters, (progress, courseMeters) => {
        const { watchFrom, watchUntil, earliest, latest } = timesAt(progress, courseMeters)
        expect(watchFrom).toBeLessThanOrEqual(earliest)
        expect(watchUntil).toBeGreaterThanOrEqual(latest)
        expect([watchFrom, watchUntil].every(Number.isSafeInteger)).toBe(true)
      }),
      RUNS,
    )
  })

  it('opens with the range until they are seen', () => {
    fc.assert(
      fc.property(goal, meters, (goalSeconds, courseMeters) => {
        const { watchFrom, earliest } = timesAt(progressOf(GUN, goalSeconds, []), courseMeters)
        expect(watchFrom).toBe(earliest)
      }),
      RUNS,
    )
  })

  it('opens and closes no sooner farther along the course', () => {
    fc.assert(
      fc.property(anyProgress, meters, meters, (progress, a, b) => {
        const near = timesAt(progress, Math.min(a, b))
        const far = timesAt(progress, Math.max(a, b))
        expect(far.watchFrom).toBeGreaterThanOrEqual(near.watchFrom)
        expect(far.watchUntil).toBeGreaterThanOrEqual(near.watchUntil)
      }),
      RUNS,
    )
  })
})

describe('the watch window', () => {
  it('leans late in the second half, where most runners slow down', () => {
    const { sooner, longer } = minutesAt(runner(4, [10_000, 60], [20_000, 117]), 35_000)
    expectBetween(sooner, 0, 3)
    expectBetween(longer, 12, 25)
  })

  it('opens early after one sighting, which mistakes the start delay for slowness', () => {
    const { from, sooner } = minutesAt(runner(4, [5000, 5 + 28]), 20_000)
    expect(from).toBeLessThan(5 + 4 * 28)
    expect(sooner).toBeLessThan(25)
  })

  it('stays open longer for a runner who is fading', () => {
    const steady = minutesAt(runner(4, [15_000, 93], [25_000, 153]), 35_000)
    const fading = minutesAt(runner(4, [15_000, 83], [25_000, 153]), 35_000)
    expect(fading.longer).toBeGreaterThan(steady.longer + 3)
  })

  it('stays near the finish time of a 2:00 runner', () => {
    const { from, until } = minutesAt(runner(2, [5000, 14.25]), RACE_METERS)
    expectBetween(from, 114, 120)
    expectBetween(until, 125, 155)
  })

  it('stays near the finish time of a 10:00 walker, seen or not', () => {
    for (const walker of [runner(10), runner(10, [10_000, 145], [20_000, 287])]) {
      const { from, until } = minutesAt(walker, RACE_METERS)
      expectBetween(from, 570, 600)
      expectBetween(until, 620, 690)
    }
  })

  it('does not take a split at mile 1 for a record pace', () => {
    const { from, until } = minutesAt(runner(4, [METERS_PER_MILE, 1 + 9]), RACE_METERS)
    expectBetween(from, 200, 235)
    expectBetween(until, 270, 335)
  })

  it('is hardly moved by a second sighting a minute later', () => {
    const once = minutesAt(runner(4, [10_000, 60]), 30_000)
    const twice = minutesAt(runner(4, [10_000, 60], [10_170, 61]), 30_000)
    expectBetween(twice.from - once.from, -2, 2)
    expectBetween(twice.until - once.until, -2, 2)
  })

  it('remembers a fade after another sighting a few meters on', () => {
    const before = minutesAt(runner(4, [15_000, 83], [25_000, 153]), 35_000)
    const after = minutesAt(runner(4, [15_000, 83], [25_000, 153], [25_005, 153.01]), 35_000)
    expect(after.until).toBeCloseTo(before.until, 0)
  })

  it('keeps to human paces where the range follows an absurd one', () => {
    const bicycle = minutesAt(runner(4, [20_000, 10]), 30_000)
    expect(bicycle.sooner).toBe(0)
    expectBetween(bicycle.until, 10 + 27, 10 + 45)

    const snail = minutesAt(runner(4, [5000, 400]), 15_000)
    expect(snail.longer).toBe(0)
    expectBetween(snail.from, 400 + 140, 400 + 160)
  })

  it('is the range at a distance that they have covered', () => {
    expect(minutesAt(runner(4, [20_000, 117]), 10_000)).toMatchObject({ sooner: 0, longer: 0 })
  })
})
