import type { ReactNode } from 'react'
import { Notice } from '@/components/shared'
import type { LostStop } from '@/domain/dayPlan/followedPlan'
import { lostWords } from '@/domain/dayPlan/words'
import type { Action } from '@/hooks/useFeedback'
import { useFollowedPlan } from '@/hooks/useFollowedPlan'
import { useFormat } from '@/hooks/useFormat'

export function LostStops({
  lost: [first, ...rest],
  action,
}: {
  lost: readonly LostStop[]
  action?: Action
}): ReactNode {
  const format = useFormat()
  return (
    first && (
      <Notice alert variant="warning" {...lostWords(first, rest.length, format)} action={action} />
    )
  )
}

/** For a dashboard: says which chosen stop is lost, and leads to the best plan from here. */
export function BrokenPlanNotice({ onReplan }: { onReplan: () => void }): ReactNode {
  return (
    <LostStops
      lost={useFollowedPlan()?.lost ?? []}
      action={{
        label: 'See the best plan from here',
        onPress: onReplan,
      }}
    />
  )
}
