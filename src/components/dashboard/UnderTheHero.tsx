import type { ReactNode } from 'react'
import { AlertsOffNotice } from '@/components/alerts/AlertsOffNotice'
import { RehearseCard } from '@/components/rehearsal/RehearseCard'
import { SplitsCard } from '@/components/sightings'
import type { RunnerPlan } from '@/domain/plan'
import type { Sighting } from '@/domain/records'
import { ProgressCard } from './ProgressCard'
import { SplitReminder } from './SplitReminder'

interface UnderTheHeroProps {
  plan: RunnerPlan
  onAddSplit: () => void
  onEdit: (sighting: Sighting) => void
}

/** The cards between the hero card and the spots. */
export function UnderTheHero({ plan, onAddSplit, onEdit }: UnderTheHeroProps): ReactNode {
  const isRacing = plan.hero.kind !== 'finished'
  return (
    <>
      <SplitReminder plan={plan} onAddSplit={onAddSplit} />
      {isRacing && <AlertsOffNotice />}
      <ProgressCard plan={plan} onAddSplit={onAddSplit} />
      <SplitsCard plan={plan} onEdit={onEdit} />
      {isRacing && <RehearseCard />}
    </>
  )
}
