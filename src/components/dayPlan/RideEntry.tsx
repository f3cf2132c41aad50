import { Fragment, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Badge, Column, LineBadges, Row, Text } from '@/components/shared'
import { atlas } from '@/data/atlas'
import type { PlannedStop } from '@/domain/dayPlan/itinerary'
import { tripWords } from '@/domain/dayPlan/shareText'
import { legsOf } from '@/domain/directions/steps'
import { formatMinutes } from '@/domain/format'
import { useFormat } from '@/hooks/useFormat'

const COMFORTABLE_MINUTES = 5

/** Until the first leave time is this near, its slack is only the wait for the day to begin. */
const SOON_MINUTES = 60

function slackWords(minutes: number): string {
  if (minutes < 0) return "Only if they're on time"
  return minutes === 0 ? 'No time to spare' : `${formatMinutes(minutes)} to spare`
}

export function RideEntry({ stop, isFirst }: { stop: PlannedStop; isFirst: boolean }): ReactNode {
  const format = useFormat()
  const { journey, presence, slackMinutes, afterSeeing } = stop
  if (presence) {
    return (
      <Text variant="strong" tone="accent">
        {presence === 'here' ? "You're here" : "You're on your way"}
      </Text>
    )
  }
  const time = format.clock(journey.leaveBy)
  const trains = legsOf(atlas, stop)
  return (
    <>
      <Column accessible>
        <Text variant="strong" tone="accent">
          {afterSeeing ? `Leave once you see ${afterSeeing.name}` : `Leave by ${time}`}
        </Text>
        {afterSeeing && (
          <Text variant="caption" tone="quiet">{`By ${time}, if they're on time`}</Text>
        )}
      </Column>
      <Row wrap gap="xs" justify="between">
        <Row wrap gap="xs" style={styles.trains}>
          {trains.map(({ routes, fromStationId }, index) => (
            <Fragment key={fromStationId}>
              {index > 0 && (
                <Text variant="caption" tone="quiet">
                  then
                </Text>
              )}
              <LineBadges lines={routes} />
            </Fragment>
          ))}
          <Text variant="caption" tone="quiet">
            {tripWords(stop, trains)}
          </Text>
        </Row>
        {(!isFirst || slackMinutes <= SOON_MINUTES) && (
          <Badge
            label={slackWords(slackMinutes)}
            variant={slackMinutes < COMFORTABLE_MINUTES ? 'warning' : 'quiet'}
          />
        )}
      </Row>
    </>
  )
}

const styles = StyleSheet.create({ trains: { flexShrink: 1 } })
