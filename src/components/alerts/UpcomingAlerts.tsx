import { useState, type ReactNode } from 'react'
import { GroupedCard, ListRow, SectionLabel, Text, TextLink } from '@/components/shared'
import type { RunnerAlert } from '@/domain/alerts/types'
import { formatDate } from '@/domain/format'
import { isSameDay, type Instant } from '@/domain/time'
import { useNow } from '@/hooks/useClock'
import { useFormat, useIsAwayFromNewYork } from '@/hooks/useFormat'
import { ALERT_ICONS } from './icons'

const FIRST_ROWS = 4
const MORE_ROWS = 12

export function UpcomingAlerts({ alerts }: { alerts: readonly RunnerAlert[] }): ReactNode {
  const now = useNow()
  const format = useFormat()
  const zone = useIsAwayFromNewYork() ? ' New York time' : ''
  const [shown, setShown] = useState(FIRST_ROWS)
  const when = (at: Instant): string =>
    `Rings at ${format.clock(at)}${zone}${isSameDay(at, now) ? '' : ` on ${formatDate(at)}`}`
  return (
    <>
      <SectionLabel>Upcoming alerts</SectionLabel>
      {alerts.length === 0 ? (
        <Text variant="caption" tone="quiet">
          None right now. They appear once you have a runner to catch and a place to start from.
        </Text>
      ) : (
        <GroupedCard>
          {alerts.slice(0, shown).map(({ id, kind, title, fireAt }) => (
            <ListRow key={id} icon={ALERT_ICONS[kind]} title={title} subtitle={when(fireAt)} />
          ))}
          {alerts.length > shown && (
            <TextLink
              label={`Show more (${alerts.length - shown})`}
              onPress={() => setShown(shown + MORE_ROWS)}
            />
          )}
        </GroupedCard>
      )}
    </>
  )
}
