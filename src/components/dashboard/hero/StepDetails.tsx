import type { ReactElement } from 'react'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import { AtSpotDetails } from './AtSpot'
import { FinishAreaDetails } from './FinishArea'
import { LeaveDetails } from './Leave'
import { OnTheWayDetails } from './OnTheWay'
import type { CardProps } from './types'

/** What stands under the card's main button. It follows a frame late, so the answer comes first. */
export function StepDetails({ plan: latest, actions }: CardProps): ReactElement | null {
  const plan = useAfterPaint(latest)
  if (!plan) return null
  const { hero } = plan
  switch (hero.kind) {
    case 'no-origin':
    case 'finished':
      return null
    case 'on-the-way':
      return <OnTheWayDetails plan={plan} hero={hero} actions={actions} />
    case 'at-spot':
      return <AtSpotDetails plan={plan} hero={hero} actions={actions} />
    case 'leave':
      return <LeaveDetails plan={plan} hero={hero} actions={actions} />
    case 'finish-area':
      return <FinishAreaDetails plan={plan} hero={hero} actions={actions} />
  }
}
