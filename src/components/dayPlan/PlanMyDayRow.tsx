import ArrowRight from 'lucide-react-native/icons/arrow-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, ListRow } from '@/components/shared'
import { space } from '@/constants/theme'
import { namesAt, planHeadline } from '@/domain/dayPlan/words'
import { LIMITS } from '@/domain/records'
import { useBestPlan } from '@/hooks/useBestPlan'
import { useSettledChoices } from '@/hooks/useDayChoices'
import { useFollowedPlan } from '@/hooks/useFollowedPlan'

/** Under the course map: what the best day holds or, once one is followed, what comes next. */
export function PlanMyDayRow({ onPress }: { onPress: () => void }): ReactNode {
  const { entrants, planned } = useSettledChoices()
  const followed = useFollowedPlan()
  const { best, isCurrent } = useBestPlan(!followed)
  if (entrants.length === 0) return null

  const summary = (): string => {
    const next = followed?.stops[0]
    if (followed?.lost.length) return 'A stop is out of reach. See a new plan'
    if (next) return `Next: ${namesAt(next)} at ${next.spot.name}`
    if (planned.length === 0) return `Pick up to ${LIMITS.plannedRunners} runners to see`
    return best && isCurrent ? planHeadline(best) : 'See them as often as you can'
  }
  return (
    <View style={styles.row}>
      <ListRow
        title="Plan my day"
        subtitle={summary()}
        trailing={<Icon icon={ArrowRight} />}
        onPress={onPress}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.xs },
})
