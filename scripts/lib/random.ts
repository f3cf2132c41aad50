import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand'
import { present } from '@/utils/lists'

export interface Random {
  /** A whole number, both ends included. */
  between: (min: number, max: number) => number
  pick: <T>(items: readonly T[]) => T
}

export function seededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed)
  const between = (min: number, max: number): number =>
    unsafeUniformIntDistribution(min, max, generator)
  return { between, pick: (items) => present(items[between(0, items.length - 1)], 'item to pick') }
}
