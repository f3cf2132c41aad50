import { describe, expect, it } from 'vitest'
import { quantileRegression } from './quantileRegression'

describe('quantile regression', () => {
  // The spread grows with x, so the line with a share q below it is (2 + q) + (3 + q) x.
  const fan = [0, 1, 2, 3].flatMap((x) =>
    Array.from({ length: 501 }, (_, step) => ({
      features: [1, x],
      outcome: 2 + 3 * x + (step / 500) * (1 + x),
      weight: 1,
    })),
  )

  it.each([0.03, 0.5, 0.93])('finds the line with %f of the points below it', (share) => {
    expect(quantileRegression(fan, share)).toEqual([
      expect.closeTo(2 + share, 2),
      expect.closeTo(3 + share, 2),
    ])
  })

  it('counts a point by its weight, and not by how far out it lies', () => {
    const points = [
      { features: [1], outcome: 1, weight: 5 },
      { features: [1], outcome: 2, weight: 1 },
      { features: [1], outcome: 1000, weight: 1 },
    ]
    expect(quantileRegression(points, 0.5)).toEqual([expect.closeTo(1, 2)])
  })
})
