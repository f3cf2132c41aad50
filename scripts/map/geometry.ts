import { partWay, type Point, type Size } from '@/domain/map/shapes'

/** The part of a ring where `depth` is not negative (Sutherland–Hodgman). */
function clipSide(ring: readonly Point[], depth: (point: Point) => number): Point[] {
  return ring.flatMap((point, index) => {
    const previous = ring.at(index - 1) ?? point
    const [before, now] = [depth(previous), depth(point)]
    const crossing =
      before < 0 !== now < 0 ? [partWay(previous, point, before / (before - now))] : []
    return now < 0 ? crossing : [...crossing, point]
  })
}

export function clipRing(ring: Point[], { width, height }: Size): Point[] {
  const sides: ((point: Point) => number)[] = [
    ({ x }) => x,
    ({ y }) => y,
    ({ x }) => width - x,
    ({ y }) => height - y,
  ]
  return sides.reduce(clipSide, ring)
}

export function ringArea(ring: readonly Point[]): number {
  const doubled = ring.reduce((sum, point, index) => {
    const previous = ring.at(index - 1) ?? point
    return sum + (point.x - previous.x) * (point.y + previous.y)
  }, 0)
  return Math.abs(doubled) / 2
}

function isSame(a: Point | undefined, b: Point | undefined): boolean {
  return a?.x === b?.x && a?.y === b?.y
}

/** Joins blocks that meet end to end, so that a street is a few long lines with room for its name. */
export function joinLines(lines: readonly Point[][]): Point[][] {
  const unused = new Set(lines)
  const extend = (chain: Point[]): Point[] => {
    const end = chain.at(-1)
    const next = [...unused].find((line) => isSame(line[0], end) || isSame(line.at(-1), end))
    if (!next) return chain
    unused.delete(next)
    return extend([...chain, ...(isSame(next[0], end) ? next : [...next].reverse()).slice(1)])
  }
  return lines.flatMap((line) => (unused.delete(line) ? [extend(extend([...line]).reverse())] : []))
}
