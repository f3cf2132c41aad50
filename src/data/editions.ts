import { maxBy, minBy, present } from '@/utils/lists'

/** What holds for a race: the newest edition that is not after it, or else the oldest there is. */
export function editionFor<T extends { year: number }>(
  editions: readonly T[],
  raceYear: number,
): T {
  const past = editions.filter(({ year }) => year <= raceYear)
  return present(maxBy(past, ({ year }) => year) ?? minBy(editions, ({ year }) => year), 'edition')
}
