import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card, Column, CountdownRing, Row, Text } from '@/components/shared'
import { formatCount, formatDate } from '@/domain/format'
import { hourText } from '@/domain/guide/hourText'
import type { NextRace } from '@/domain/guide/nextRace'
import { onRaceDay } from '@/domain/time'
import { useFormat, useIsAwayFromNewYork } from '@/hooks/useFormat'
import { useNextRace } from '@/hooks/useNextRace'
import { useIsCramped } from '@/hooks/useTextRoom'

const CLOCKS_GO_BACK = { hour: 2, minute: 0 }

const CLOCK_CHANGE: Record<NextRace['clockChange'], (hour: string) => string> = {
  'that day': (hour) => `Clocks go back at ${hour} that day`,
  tonight: (hour) => `Clocks go back at ${hour} tonight`,
  done: (hour) => `Clocks went back at ${hour} today`,
}

export function NextRaceCard(): ReactNode {
  const { raceYear, days, fraction, clockChange } = useNextRace()
  const isAway = useIsAwayFromNewYork()
  const format = useFormat()
  const isCramped = useIsCramped()
  const raceMorning = onRaceDay(raceYear, CLOCKS_GO_BACK)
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
      <Row wrap gap="lg">
        <CountdownRing fraction={fraction} {...ring} />
        <Column grow={!isCramped} accessible style={isCramped && styles.underRing}>
          <Text variant="label" tone="accent">
            {['Today', 'Tomorrow'][days] ?? 'Next race'} · {raceYear}
          </Text>
          <Text variant="heading">{formatDate(raceMorning)}</Text>
          <Text variant="caption" tone={clockChange === 'tonight' ? 'warning' : 'quiet'}>
            {CLOCK_CHANGE[clockChange](hourText(format, raceMorning))}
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

const styles = StyleSheet.create({ underRing: { width: '100%' } })
