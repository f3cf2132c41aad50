// What a spectator does without a plan, under the plan's own leg rule.
import { isSeenFrom, SIDES, type Chance, type Day } from '@/domain/dayPlan/day'
import { firstLeg, soundLegsTo } from '@/domain/dayPlan/legs'

/** The stops with one more chance taken, at the last stop or a new one. Null if that cannot work. */
export function withChance(
  day: Day,
  stops: readonly Chance[][],
  chance: Chance,
): Chance[][] | null {
  const company = stops.at(-1)?.filter(({ spot }) => spot === chance.spot) ?? []
  const earlier = company.length > 0 ? stops.slice(0, -1) : stops
  const stop = [...company, chance]
  const legs = earlier.at(-1)?.map(soundLegsTo(day, chance)) ?? [firstLeg(day, chance)]
  const isOneSide = SIDES.some((side) => stop.every((each) => isSeenFrom(each, side)))
  return isOneSide && legs.every(({ works }) => works) ? [...earlier, stop] : null
}

/** Always takes the next chance, of any runner, that can still be reached. */
export function takeNextReachable(day: Day): Chance[][] {
  return day.chances.reduce<Chance[][]>(
    (stops, chance) => withChance(day, stops, chance) ?? stops,
    [],
  )
}
