import { describe, expect, it } from 'vitest'
import { disc, fitsIn, overlaps, type Capsule } from './shapes'

const bar = (x1: number, y1: number, x2: number, y2: number, radius = 1): Capsule => ({
  from: { x: x1, y: y1 },
  to: { x: x2, y: y2 },
  radius,
})

describe('overlaps', () => {
  it.each([
    ['bars that cross far from their ends', bar(0, 0, 100, 100), bar(0, 100, 100, 0), true],
    ['parallel bars that touch', bar(0, 0, 100, 0), bar(20, 1.5, 40, 1.5), true],
    ['diagonal bars side by side', bar(0, 0, 100, 100), bar(10, 0, 110, 100), false],
    ['a disc at the end of a bar', bar(0, 0, 100, 0), disc({ x: 105, y: 0 }, 5), true],
    ['a disc just past it', bar(0, 0, 100, 0), disc({ x: 107, y: 0 }, 5), false],
  ])('judges %s', (_name, a, b, expected) => {
    expect([overlaps(a, b), overlaps(b, a)]).toEqual([expected, expected])
  })
})

describe('fitsIn', () => {
  it("counts a shape's thickness", () => {
    const size = { width: 100, height: 50 }
    expect(fitsIn(bar(20, 25, 80, 25, 10), size)).toBe(true)
    expect(fitsIn(bar(20, 45, 80, 45, 10), size)).toBe(false)
    expect(fitsIn(bar(5, 25, 80, 25, 10), size)).toBe(false)
  })
})
