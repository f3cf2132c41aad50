import type { ReactNode } from 'react'
import { Badge, GroupedCard, LineBadges, ListRow, NumberDot, Row, Text } from '@/components/shared'
import { ACCESS_FACT, STEP_FREE_NOTES } from '@/data/guide/gettingAround'
import { spots } from '@/data/spots'
import { stationById } from '@/data/stations'
import { useIsCramped } from '@/hooks/useTextRoom'
import { FactRow } from './FactCard'

/** The spots whose station is wholly or partly step-free. */
export function StepFreeSpots(): ReactNode {
  const isCramped = useIsCramped()
  return (
    <GroupedCard role="group" aria-label="Spots with a step-free station">
      {spots.map(({ id, order, name, stationId }) => {
        const station = stationById(stationId)
        if (!station || station.stepFree === 'no') return null
        const isPartly = station.stepFree === 'partly'
        const badges = isPartly ? (
          <Badge label="Partly" variant="warning" />
        ) : (
          <LineBadges lines={station.routes} />
        )
        return (
          <ListRow
            key={id}
            title={name}
            subtitle={station.name}
            leading={<NumberDot number={order} />}
            trailing={!isCramped && badges}
          >
            {isCramped && <Row>{badges}</Row>}
            {isPartly && (
              <Text variant="caption" tone="warning">
                {STEP_FREE_NOTES[id]}
              </Text>
            )}
          </ListRow>
        )
      })}
      <FactRow {...ACCESS_FACT} />
    </GroupedCard>
  )
}
