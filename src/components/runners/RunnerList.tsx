import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column, SectionLabel, Text } from '@/components/shared'
import { space } from '@/constants/theme'
import { summarizeRunner } from '@/domain/runnerSummary'
import { useContentStyle } from '@/hooks/useContentStyle'
import { useFormat, useIsAwayFromNewYork } from '@/hooks/useFormat'
import { usePlanner, useRunners } from '@/hooks/usePlan'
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
  const runners = useRunners()
  const planOf = usePlanner()
  const format = useFormat()
  const isAway = useIsAwayFromNewYork()
  return (
    <FlashList
      data={runners}
      keyExtractor={({ id }) => id}
      contentContainerStyle={useContentStyle()}
      maintainVisibleContentPosition={UNANCHORED}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <CourseCard>{underMap}</CourseCard>
          <SectionLabel>{isAway ? 'Your runners · New York time' : 'Your runners'}</SectionLabel>
        </Column>
      }
      renderItem={({ item: runner, index }) => (
        <RunnerCard
          runner={runner}
          index={index}
          onOpen={onOpen}
          {...summarizeRunner(planOf(runner), format)}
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
