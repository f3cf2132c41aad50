import { useState } from 'react'
import type { Spot } from '@/domain/atlas'
import { currentSpot, type RunnerPlan } from '@/domain/plan'
import { MINUTE, type Instant } from '@/domain/time'

interface SpotPick {
  spot: Spot
  insteadOf: Spot
  at: Instant
}

/** It outlasts its sighting by a minute, so that a double tap cannot land on another spot. */
function isSpent(pick: SpotPick, { spots, now }: RunnerPlan): boolean {
  const seenAt = spots.find(({ spot }) => spot === pick.spot)?.sighting?.seenAt
  return seenAt !== undefined && seenAt >= pick.at && now - seenAt >= MINUTE
}

/** The spot that the sighting button names. A pick holds until it is used or they move on. */
export function useSightingSpot(plan: RunnerPlan): [Spot, (spot: Spot) => void] {
  const [pick, setPick] = useState<SpotPick | null>(null)
  const { spot: current, presence } = currentSpot(plan)
  // Without a presence the current spot is only a guess, which drifts along with the runner.
  const holds = pick && (!presence || pick.insteadOf === current) && !isSpent(pick, plan)
  return [
    holds ? pick.spot : current,
    (spot) => setPick({ spot, insteadOf: current, at: plan.now }),
  ]
}
