import { describe, expect, it } from 'vitest'
import { atlas } from '@/data/atlas'
import { runToEnd } from '@/utils/work'
import { dayAt, FAMILIES, RACE_MORNING, seededFamily } from '../../../scripts/dayPlan/families'
import { takeNextReachable, withChance } from '../../../scripts/dayPlan/nextReachable'
import { seededRandom } from '../../../scripts/lib/random'
import { planOf, spotOf } from '../../../test/support/raceDay'
import { withCheckIn } from '../edits/whereabouts'
import { situationOf } from '../situation'
import { MINUTE } from '../time'
import { followedPlan } from './followedPlan'
import { firstLeg, legBetween } from './legs'
import { AMPLE_SLACK_MINUTES } from './network'
import { searchStops } from './search'

const KINDS = Object.values(FAMILIES)
const SLOW = { timeout: 120_000 }

const search = (day, choices) => runToEnd(searchStops(day, choices))
const compare = (a, b) => a.map((value, index) => value - b[index]).find(Boolean) ?? 0

const seenOnTime = (data, { runner, spot, passing }) => ({
  ...data,
  sightings: [
    ...data.sightings,
    {
      id: spot.id,
      runnerId: runner.id,
      spotId: spot.id,
      courseMeters: spot.courseMeters,
      seenAt: passing.center,
    },
  ],
})

function scoreOf(day, choices, stops) {
  const spots = stops.map(([{ spot }]) => spot)
  const visited = new Set([...spots, ...day.seen.map(({ spot }) => spot)])
  const slacks = stops.flatMap((stop, index) =>
    stop.flatMap((to) => {
      if (index > 0) return stops[index - 1].map((from) => legBetween(day, from, to).slackMinutes)
      return to.presence ? [] : firstLeg(day, to).slackMinutes
    }),
  )
  return [
    [...visited].filter(({ id }) => choices.spots[id] === 'pin').length,
    Number(choices.endAtFinish && spots.at(-1)?.id === 'finish'),
    new Set([...day.seen, ...stops.flat()].map(({ runner }) => runner)).size,
    stops.flat().length,
    Number(stops.length > 0 && spots[0] === day.situation.origin.spot) - stops.length,
    Math.min(AMPLE_SLACK_MINUTES, ...slacks),
  ]
}

/** Every way to spend the day that the legs and the choices allow. */
function everyPlan(day, choices) {
  const made = new Set(day.seen.map(({ spot }) => spot))
  const isOld = ([{ spot }], index) =>
    index === 0 && made.has(spot) && spot === day.situation.origin.spot
  const room = Math.max(0, (choices.maxStops ?? Infinity) - made.size)
  const fits = (stops) => stops && stops.filter((stop, index) => !isOld(stop, index)).length <= room
  return day.chances
    .filter(({ spot }) => choices.spots[spot.id] !== 'skip')
    .filter(({ spot }) => !choices.stepFree || atlas.station(spot.stationId).stepFree === 'yes')
    .reduce(
      (plans, chance) =>
        plans.concat(plans.map((stops) => withChance(day, stops, chance)).filter(fits)),
      [[]],
    )
}

/** A few runners and spots with any mix of choices, before the race or in the middle of it. */
function smallCase(seed) {
  const random = seededRandom(seed)
  const oneIn = (odds) => random.between(1, odds) === 1
  const size = (seed % 4) + 1
  let data = seededFamily(random, size, KINDS[seed % KINDS.length])
  data.settings = { ...data.settings, allowances: !oneIn(4), bufferMinutes: random.between(0, 10) }
  const spots = [...atlas.spots]
  while (spots.length > [9, 6, 4, 4][size - 1]) spots.splice(random.between(0, spots.length - 2), 1)
  const world = { ...atlas, spots }

  let now = RACE_MORNING + random.between(0, 240) * MINUTE
  if (oneIn(3)) {
    const seen = random.pick(dayAt(data, RACE_MORNING, world).chances.slice(0, 4))
    data = seenOnTime(data, seen)
    now = seen.passing.center
  }
  const choices = {
    ...data.dayChoices,
    maxStops: oneIn(3) ? random.between(1, 4) : null,
    endAtFinish: oneIn(3),
    stepFree: oneIn(5),
    spots: Object.fromEntries(
      spots.filter(() => seed % 3 && oneIn(2)).map(({ id }) => [id, oneIn(5) ? 'skip' : 'pin']),
    ),
  }
  return { day: dayAt(data, now, world), choices }
}

function* plannedFamilies() {
  const random = seededRandom(7)
  for (let round = 0; round < 90; round++) {
    const data = seededFamily(random, [1, 2, 4][round % 3], KINDS[round % KINDS.length])
    const day = dayAt(data, RACE_MORNING)
    yield { data, day, stops: search(day, data.dayChoices) }
  }
}

describe('the search', SLOW, () => {
  it('equals brute force on 400 seeded small cases', () => {
    const named = (stops) =>
      stops.map((stop) => stop.map(({ runner, spot }) => runner.id + spot.id)).join(' ')
    for (let seed = 0; seed < 400; seed++) {
      const { day, choices } = smallCase(seed)
      const plans = everyPlan(day, choices)
      const found = search(day, choices)
      const best = plans
        .map((stops) => scoreOf(day, choices, stops))
        .sort(compare)
        .at(-1)
      expect(plans.map(named).includes(named(found)), `seed ${seed}`).toBe(true)
      expect(scoreOf(day, choices, found), `seed ${seed}`).toEqual(best)
    }
  })

  it('is never worse than taking the next reachable spot', () => {
    for (const { data, day, stops } of plannedFamilies()) {
      const [plan, next] = [stops, takeNextReachable(day)].map((each) =>
        scoreOf(day, data.dayChoices, each),
      )
      expect(compare(plan, next)).toBeGreaterThanOrEqual(0)
    }
  })

  it('uses only legs that the dashboard calls reachable', () => {
    for (const { data, stops } of plannedFamilies()) {
      const pairs = stops
        .slice(1)
        .flatMap((stop, index) => stop.flatMap((to) => stops[index].map((from) => [from, to])))
      for (const [from, { runner, spot }] of pairs) {
        const { center, watchUntil } = from.passing
        const dashboard =
          from.runner === runner
            ? planOf(seenOnTime(data, from), center, { runner })
            : planOf(withCheckIn(data, from.spot.id, center), watchUntil, { runner })
        expect(spotOf(dashboard, spot.id).state).toBe('reachable')
      }
    }
  })

  it('gives plans that the hero cards lead through, and that runners who are on time never break', () => {
    for (const { data: family, stops } of plannedFamilies()) {
      const chances = stops.flat()
      let data = {
        ...family,
        stops: chances.map(({ runner, spot }) => ({ runnerId: runner.id, spotId: spot.id })),
      }
      let now = RACE_MORNING
      for (const chance of chances) {
        expect(
          followedPlan(atlas, situationOf(atlas, data, now, 'off'), data.runners).lost,
        ).toEqual([])
        const { hero } = planOf(data, now, { runner: chance.runner })
        expect(['leave', 'at-spot']).toContain(hero.kind)
        expect(hero.target.spot.id).toBe(chance.spot.id)
        data = seenOnTime(data, chance)
        now = chance.passing.center
      }
    }
  })

  it('comes back to a spot when that pays', () => {
    const returns = ({ stops }) => new Set(stops.map(([{ spot }]) => spot)).size < stops.length
    expect([...plannedFamilies()].some(returns)).toBe(true)
  })
})
