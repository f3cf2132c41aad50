import ExternalLink from 'lucide-react-native/icons/external-link'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card, Row, Text, TextLink } from '@/components/shared'
import { space } from '@/constants/theme'
import { estimatedMeters } from '@/domain/pace'
import type { RunnerPlan } from '@/domain/plan'
import { useFormat } from '@/hooks/useFormat'
import { useOutside } from '@/hooks/useOutside'
import { CourseRibbon } from './CourseRibbon'
import { positionWords, targetIdOf } from './planWords'

/** Where the runner should be now, and the ways to know better. */
export function ProgressCard({
  plan,
  onAddSplit,
}: {
  plan: RunnerPlan
  onAddSplit: () => void
}): ReactNode {
  const format = useFormat()
  const { openTracker } = useOutside()
  const { bib } = plan.runner
  return (
    <Card gap="xs" style={styles.card}>
      <Row wrap justify="between" gap="xs">
        <Text variant="label">{positionWords(plan, format)}</Text>
        {!!bib && <Text variant="label">#{bib}</Text>}
      </Row>
      <CourseRibbon
        spots={plan.spots}
        targetId={targetIdOf(plan)}
        runnerMeters={estimatedMeters(plan.progress, plan.now)}
        startClock={format.clock(plan.progress.start)}
      />
      <Row wrap justify="between">
        <TextLink icon={Plus} label="Add a split" onPress={onAddSplit} />
        {!!bib && (
          <TextLink icon={ExternalLink} label="Track officially" onPress={() => openTracker(bib)} />
        )}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { paddingBottom: space.xs } })
