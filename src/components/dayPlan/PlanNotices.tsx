import Accessibility from 'lucide-react-native/icons/accessibility'
import type { ReactNode } from 'react'
import { Notice } from '@/components/shared'
import type { Refusal } from '@/domain/dayPlan/bestPlan'
import { refusalReason, refusalTitle, STEP_FREE_CAVEAT } from '@/domain/dayPlan/words'

/** What a plan does not give, of all that was asked. */
export function PlanNotices({
  refusals,
  stepFree,
}: {
  refusals: readonly Refusal[]
  stepFree: boolean
}): ReactNode {
  return (
    <>
      {refusals.map((refusal) => (
        <Notice
          alert
          key={refusal.spot.id}
          variant="warning"
          title={refusalTitle(refusal)}
          message={refusalReason(refusal)}
        />
      ))}
      {stepFree && <Notice icon={Accessibility} message={STEP_FREE_CAVEAT} />}
    </>
  )
}
