import type { ReactNode } from 'react'
import { Badge, GroupedCard, ListRow, NumberDot } from '@/components/shared'
import type { Spot } from '@/domain/atlas'
import type { Format } from '@/domain/format'
import type { RunnerPlan } from '@/domain/plan'
import type { SpotPlan } from '@/domain/spotPlan'
import type { Instant } from '@/domain/time'
import { useFormat } from '@/hooks/useFormat'

interface SpotChoicesProps {
  plan: RunnerPlan
  /** The time of the sighting. Spots where the runner is due then are marked. */
  at: Instant
  spotId: string
  onPick: (spot: Spot) => void
}

function badgeOf(format: Format, { sighting, passing }: SpotPlan, at: Instant): ReactNode {
  if (sighting)
    return <Badge variant="quiet" label={`Seen ${format.clockParts(sighting.seenAt).time}`} />
  return passing && at >= passing.watchFrom && at <= passing.watchUntil ? (
    <Badge label="Likely" />
  ) : null
}

/** Every spot with its corner, which is what a spectator can check against the street signs. */
export function SpotChoices({ plan, at, spotId, onPick }: SpotChoicesProps): ReactNode {
  const format = useFormat()
  return (
    <GroupedCard role="radiogroup" aria-label="Spot">
      {plan.spots.map((spotPlan) => {
        const { id, name, corner, order } = spotPlan.spot
        return (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === spotId}
            title={name}
            subtitle={corner}
            leading={<NumberDot number={order} variant={id === spotId ? 'ink' : 'outline'} />}
            trailing={badgeOf(format, spotPlan, at)}
            onPress={() => onPick(spotPlan.spot)}
          />
        )
      })}
    </GroupedCard>
  )
}
