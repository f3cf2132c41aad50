import { present } from '@/utils/lists'

export type Group<T> = [T, ...T[]]

export function groupBy<T, Key>(items: Iterable<T>, keyOf: (item: T) => Key): Map<Key, Group<T>> {
  const groups = new Map<Key, Group<T>>()
  for (const item of items) {
    const key = keyOf(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  }
  return groups
}

export function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length
}

/** The least value that is at or above this share of all the values. */
export function quantile(values: readonly number[], share: number): number {
  const sorted = new Float64Array(values).sort()
  return present(sorted[Math.ceil(sorted.length * share) - 1], 'values for a quantile')
}

/** The index of the first item that passes a test which every later item passes too. */
export function firstPassing<T>(items: readonly T[], passes: (item: T) => boolean): number {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (passes(items[middle] as T)) high = middle
    else low = middle + 1
  }
  return low
}

/** A list that holds each value once, so that tables can refer to it by its place. */
export function createPool<T>(): { values: T[]; placeOf: (value: T) => number } {
  const values: T[] = []
  const places = new Map<string, number>()
  return {
    values,
    placeOf: (value) => {
      const key = JSON.stringify(value)
      const place = places.get(key) ?? values.push(value) - 1
      places.set(key, place)
      return place
    },
  }
}
