import { Matrix, solve } from 'ml-matrix'

const ROUNDS = 100

/** A point on the fitted line would otherwise get an infinite weight. */
const LEAST_RESIDUAL = 1e-4

export interface Observation {
  features: readonly number[]
  outcome: number
  weight: number
}

/**
 * The coefficients of the line that has a `share` of the weight below it, by iteratively
 * reweighted least squares on the pinball loss.
 */
export function quantileRegression(observations: readonly Observation[], share: number): number[] {
  const design = new Matrix(observations.map(({ features }) => features))
  const transposed = design.transpose()
  const outcomes = Matrix.columnVector(observations.map(({ outcome }) => outcome))
  let coefficients = Matrix.zeros(design.columns, 1)
  for (let round = 0; round < ROUNDS; round++) {
    const fitted = coefficients.transpose().mmul(transposed)
    const pulls = observations.map(({ outcome, weight }, index) => {
      const residual = outcome - fitted.get(0, index)
      const side = residual > 0 ? share : 1 - share
      return (weight * side) / Math.max(Math.abs(residual), LEAST_RESIDUAL)
    })
    const weighted = transposed.clone().mulRowVector(pulls)
    coefficients = solve(weighted.mmul(design), weighted.mmul(outcomes))
  }
  return coefficients.to1DArray()
}
