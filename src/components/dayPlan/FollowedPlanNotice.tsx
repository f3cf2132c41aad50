import type { ReactNode } from 'react'
import { Notice } from '@/components/shared'
import type { LostStop } from '@/domain/dayPlan/followedPlan'
import { lostWords, namesAt } from '@/domain/dayPlan/words'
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

interface FollowedPlanNoticeProps {
  runnerId: string
  onOpenPlan: () => void
}

/** For a dashboard: says when a chosen stop is lost, or when another runner's stop comes first. */
export function FollowedPlanNotice({ runnerId, onOpenPlan }: FollowedPlanNoticeProps): ReactNode {
  const { lost = [], stops: [next] = [] } = useFollowedPlan() ?? {}
  if (lost.length > 0) {
    return (
      <LostStops
        lost={lost}
        action={{ label: 'See the best plan from here', onPress: onOpenPlan }}
      />
    )
  }
  if (!next || next.chances.some(({ runner }) => runner.id === runnerId)) return null
  return (
    <Notice
      variant="accent"
      message={`First in your plan: ${namesAt(next)} at ${next.spot.name}.`}
      action={{ label: 'See plan', onPress: onOpenPlan }}
    />
  )
}
