import { expect, it } from 'vitest'
import { clipRing, joinLines, ringArea } from './geometry'

const points = (...pairs: [number, number][]) => pairs.map(([x, y]) => ({ x, y }))

it('clips a ring to the sheet', () => {
  const sheet = { width: 10, height: 10 }
  expect(ringArea(clipRing(points([5, -5], [20, -5], [20, 4], [5, 4]), sheet))).toBeCloseTo(20)
  expect(clipRing(points([11, 0], [20, 0], [20, 5]), sheet)).toEqual([])
})

it('joins blocks in any order and direction, and leaves gaps open', () => {
  const blocks = [
    points([1, 0], [2, 0]),
    points([3, 0], [2, 0]),
    points([5, 0], [6, 0]),
    points([0, 0], [1, 0]),
  ]
  expect(joinLines(blocks).map((line) => line.map(({ x }) => x))).toEqual([
    [3, 2, 1, 0],
    [6, 5],
  ])
})
