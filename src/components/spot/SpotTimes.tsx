import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Badge, Column, Divider, Metric, Row, Text } from '@/components/shared'
import { space } from '@/constants/theme'
import { shortSide } from '@/domain/directions/sideWords'
import { formatDate, formatMinutes, type Format } from '@/domain/format'
import type { Runner } from '@/domain/records'
import type { SpotPlan } from '@/domain/spotPlan'
import { isSameDay, type Instant } from '@/domain/time'
import { useFormat, useIsAwayFromNewYork } from '@/hooks/useFormat'
import { badgeOf } from './stateBadges'

interface SpotTimesProps {
  spotPlan: SpotPlan
  runner: Runner
  now: Instant
}

function leaving(
  { state, journey, presence }: SpotPlan,
  format: Format,
): { label: string; value: string } | null {
  if (!journey || state === 'passed' || presence === 'here') return null
  if (presence === 'heading' || journey.trip.kind === 'none') {
    return { label: 'Be there by', value: format.clock(journey.beThereBy) }
  }
  const label = state === 'too late' ? 'Had to leave by' : 'Leave by'
  return { label, value: format.clock(journey.leaveBy) }
}

/** When the runner passes, when to leave, and how long the walk from the train is. */
export function SpotTimes({ spotPlan, runner, now }: SpotTimesProps): ReactNode {
  const format = useFormat()
  const isAway = useIsAwayFromNewYork()
  const { spot, state, sighting, passing } = spotPlan
  const leave = leaving(spotPlan, format)

  let lead = `${runner.name} is past this spot`
  if (sighting) lead = `You saw ${runner.name}`
  else if (passing) lead = `${runner.name} ${state === 'passed' ? 'was due' : 'passes'}`
  const time = sighting ? format.clock(sighting.seenAt) : passing && format.range(passing)
  const notes = [
    passing && !isSameDay(passing.earliest, now) && formatDate(passing.earliest),
    time && isAway && 'New York time',
  ].filter(Boolean)

  return (
    <Column gap="md" style={styles.body}>
      <Column>
        <Row justify="between" gap="xs" wrap>
          <Text variant="control" tone="accent">
            {lead}
          </Text>
          <Badge {...badgeOf(spotPlan)} />
        </Row>
        {!!time && <Text variant="figure">{time}</Text>}
        {passing && state !== 'passed' && (
          <Text variant="caption">Keep watching until {format.watchEnd(passing)}</Text>
        )}
        {notes.length > 0 && (
          <Text variant="caption" tone="quiet">
            {notes.join(' · ')}
          </Text>
        )}
      </Column>
      <Divider />
      <Row justify="between" align="start" gap="md" wrap>
        {leave ? (
          <Metric {...leave} tone={state === 'too late' ? 'warning' : 'text'} />
        ) : (
          <Metric label="Stand on" value={shortSide(spot, runner.bibColor)} />
        )}
        <Metric
          label={spot.gate ? 'Walk and security' : 'Walk from train'}
          value={`${formatMinutes(spot.walkMinutes)} · ${format.length(spot.walkMeters)}`}
        />
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({ body: { padding: space.lg, paddingTop: space.xs } })
