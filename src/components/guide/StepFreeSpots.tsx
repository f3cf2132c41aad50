import type { ReactNode } from 'react'
import { Badge, GroupedCard, LineBadges, ListRow, NumberDot, Text } from '@/components/shared'
import { ACCESS_FACT, STEP_FREE_NOTES } from '@/data/guide/gettingAround'
import { spots } from '@/data/spots'
import { stationById } from '@/data/stations'
import { FactRow } from './FactCard'

/** The spots whose station is wholly or partly step-free. */
export function StepFreeSpots(): ReactNode {
  return (
    <GroupedCard role="group" aria-label="Spots with a step-free station">
      {spots.map(({ id, order, name, stationId }) => {
        const station = stationById(stationId)
        if (!station || station.stepFree === 'no') return null
        const isPartly = station.stepFree === 'partly'
        return (
          <ListRow
            key={id}
            title={name}
            subtitle={station.name}
            leading={<NumberDot number={order} />}
            trailing={
              isPartly ? (
                <Badge label="Partly" variant="warning" />
              ) : (
                <LineBadges lines={station.routes} />
              )
            }
          >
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
