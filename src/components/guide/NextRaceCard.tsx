import type { ReactNode } from 'react'
import { Card, Column, CountdownRing, Row, Text } from '@/components/shared'
import { formatCount, formatDate } from '@/domain/format'
import type { RaceCountdown } from '@/domain/raceCountdown'
import { onRaceDay } from '@/domain/time'
import { useIsAwayFromNewYork } from '@/hooks/useFormat'
import { useNextRace } from '@/hooks/useNextRace'

const NOON = { hour: 12, minute: 0 }

const CLOCK_CHANGE: Record<RaceCountdown['clockChange'], string> = {
  'that day': 'Clocks go back at 2 AM that day',
  tonight: 'Clocks go back at 2 AM tonight',
  done: 'Clocks went back at 2 AM today',
}

export function NextRaceCard(): ReactNode {
  const { raceYear, days, fraction, clockChange } = useNextRace()
  const isAway = useIsAwayFromNewYork()
  const ring =
    days === 0
      ? { figure: 'Race', unit: 'day', label: 'The race is today' }
      : {
          figure: days,
          unit: days === 1 ? 'day' : 'days',
          label: `${formatCount(days, 'day')} to go`,
        }
  return (
    <Card>
      <Row gap="lg">
        <CountdownRing fraction={fraction} {...ring} />
        <Column grow accessible>
          <Text variant="label" tone="accent">
            {['Today', 'Tomorrow'][days] ?? 'Next race'} · {raceYear}
          </Text>
          <Text variant="heading">{formatDate(onRaceDay(raceYear, NOON))}</Text>
          <Text variant="caption" tone={clockChange === 'tonight' ? 'warning' : 'quiet'}>
            {CLOCK_CHANGE[clockChange]}
          </Text>
          {isAway && (
            <Text variant="caption" tone="quiet">
              All times are New York time
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  )
}
