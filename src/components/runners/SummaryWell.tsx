import type { ReactNode } from 'react'
import { Column, Row, Text, Well } from '@/components/shared'
import type { RunnerSummary } from '@/domain/runnerSummary'
import { themedStyles } from '@/hooks/useColors'

/** Where to see a runner next, and the one time that matters for it. */
export function SummaryWell(summary: RunnerSummary): ReactNode {
  const { label, title, detail, timeLabel, time, period, date, note, urgent } = summary
  const styles = useStyles()
  const tone = urgent ? 'warning' : undefined
  return (
    <Well gap="xs" style={urgent && styles.urgent}>
      <Row wrap gap="sm">
        <Column style={styles.place}>
          <Text variant="label">{label}</Text>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="quiet">
            {date ? `${date}\n${detail}` : detail}
          </Text>
        </Column>
        {!!time && (
          <Column align="end" style={styles.time}>
            <Text variant="label" tone={tone}>
              {timeLabel}
            </Text>
            <Text variant="figure" tone={tone}>
              {time}
              {!!period && <Text variant="control" tone={tone}>{` ${period}`}</Text>}
            </Text>
          </Column>
        )}
      </Row>
      {!!note && (
        <Text variant="control" tone={tone ?? 'accent'}>
          {note}
        </Text>
      )}
    </Well>
  )
}

const useStyles = themedStyles((colors) => ({
  urgent: { backgroundColor: colors.warningTint },
  place: { flexGrow: 1 },
  time: { marginLeft: 'auto' },
}))
