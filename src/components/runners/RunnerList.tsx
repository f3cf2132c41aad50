import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column, SectionLabel, Text } from '@/components/shared'
import { space } from '@/constants/theme'
import { summarizeRunner } from '@/domain/runnerSummary'
import { useContentStyle } from '@/hooks/useContentStyle'
import { useFormat, useIsAwayFromNewYork } from '@/hooks/useFormat'
import { usePlans } from '@/hooks/usePlan'
import { CourseCard } from './CourseCard'
import { RunnerCard } from './RunnerCard'

interface RunnerListProps {
  /** Keep it the same between renders, or every card is drawn again each minute. */
  onOpen: (runnerId: string) => void
  /** Shown in the course card, under the map. */
  underMap?: ReactNode
}

// Runners join at the end, so there is never a position to hold.
const UNANCHORED = { disabled: true }

export function RunnerList({ onOpen, underMap }: RunnerListProps): ReactNode {
  const plans = usePlans()
  const format = useFormat()
  const isAway = useIsAwayFromNewYork()
  return (
    <FlashList
      data={plans}
      keyExtractor={({ runner }) => runner.id}
      contentContainerStyle={useContentStyle()}
      maintainVisibleContentPosition={UNANCHORED}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <CourseCard plans={plans}>{underMap}</CourseCard>
          <SectionLabel>{isAway ? 'Your runners · New York time' : 'Your runners'}</SectionLabel>
        </Column>
      }
      renderItem={({ item: plan, index }) => (
        <RunnerCard
          runner={plan.runner}
          index={index}
          onOpen={onOpen}
          {...summarizeRunner(plan, format)}
        />
      )}
      ListFooterComponent={
        <Text variant="caption" tone="quiet" align="center">
          Swipe a runner left to delete.
        </Text>
      }
    />
  )
}

const styles = StyleSheet.create({ header: { marginBottom: space.md } })
