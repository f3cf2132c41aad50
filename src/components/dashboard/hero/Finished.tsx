import type { ReactNode } from 'react'
import { Column, Divider, Row, Text } from '@/components/shared'
import { isRaceDay } from '@/domain/time'
import { useFormat } from '@/hooks/useFormat'
import { Reunion } from './Reunion'
import type { CardProps } from './types'

export function Finished({ plan, actions }: CardProps): ReactNode {
  const format = useFormat()
  const { runner, progress, now } = plan
  const isToday = isRaceDay(runner.raceYear, now)
  const seen = plan.spots.flatMap(({ spot, sighting }) => (sighting ? { spot, sighting } : []))
  return (
    <>
      {isToday && <Reunion progress={progress} onOpenGuide={actions.openFinishGuide} />}
      {seen.length > 0 && !isToday && <Divider />}
      {seen.length > 0 && (
        <Column gap="xs">
          <Text variant="label">
            You saw them {seen.length === 1 ? 'once' : `${seen.length} times`}
          </Text>
          {seen.map(({ spot, sighting }) => (
            <Row key={spot.id} accessible wrap justify="between">
              <Text>{spot.name}</Text>
              <Text variant="control">{format.clock(sighting.seenAt)}</Text>
            </Row>
          ))}
        </Column>
      )}
    </>
  )
}
