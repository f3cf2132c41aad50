/** A value that the code around it guarantees, such as the last item of a list that is never empty. */
export function present<T>(value: T | null | undefined, what: string): T {
  if (value === undefined || value === null) throw new Error(`Missing ${what}`)
  return value
}

/** The item with the highest score. The first wins a tie. */
export function maxBy<T>(items: Iterable<T>, score: (item: T) => number): T | undefined {
  let best: T | undefined
  let highest = -Infinity
  for (const item of items) {
    const value = score(item)
    if (value > highest) {
      best = item
      highest = value
    }
  }
  return best
}

export function minBy<T>(items: Iterable<T>, score: (item: T) => number): T | undefined {
  return maxBy(items, (item) => -score(item))
}

export function mapValues<Key extends string, From, To>(
  record: Record<Key, From>,
  change: (value: From) => To,
): Record<Key, To> {
  const entries = Object.entries<From>(record).map(([key, value]) => [key, change(value)])
  return Object.fromEntries(entries) as Record<Key, To>
}
