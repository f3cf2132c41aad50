import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card, Column, Row, Text } from '@/components/shared'
import { space } from '@/constants/theme'
import type { Itinerary } from '@/domain/dayPlan/itinerary'
import { planHeadline, timesWords } from '@/domain/dayPlan/words'
import { useLiveRegion } from '@/hooks/useAnnouncement'
import { RunnerAvatar } from './RunnerAvatar'

interface PlanSummaryProps {
  /** Nothing while the first search runs. */
  plan: Itinerary | undefined
  status: string
  /** What to do about a plan with no stops. */
  advice: string
  children: ReactNode
}

export function PlanSummary({ plan, status, advice, children }: PlanSummaryProps): ReactNode {
  const live = useLiveRegion(plan && `${status}. ${planHeadline(plan)}`)
  return (
    <Card gap="md">
      <Column {...live} role="heading" gap="xs">
        <Text variant="strong" tone="accent">
          {status}
        </Text>
        <Text variant="title">{plan ? planHeadline(plan, '\n') : 'Finding your best day'}</Text>
      </Column>
      {plan?.stops.length === 0 && <Text tone="quiet">{advice}</Text>}
      {!!plan?.stops.length && (
        <Row wrap style={styles.tally}>
          {plan.tally.map(({ runner, seen, planned }) => (
            <Row key={runner.id} gap="sm" style={styles.count}>
              <RunnerAvatar runner={runner} size={26} />
              <Text variant="caption" tone={seen + planned > 0 ? 'text' : 'warning'}>
                {`${runner.name} ${timesWords(seen + planned)}${seen > 0 ? `, ${seen} so far` : ''}`}
              </Text>
            </Row>
          ))}
        </Row>
      )}
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  tally: { columnGap: space.lg, rowGap: space.sm },
  count: { flexShrink: 1 },
})
