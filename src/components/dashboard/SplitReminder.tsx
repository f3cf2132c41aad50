import Timer from 'lucide-react-native/icons/timer'
import type { ReactNode } from 'react'
import { Notice } from '@/components/shared'
import type { RunnerPlan } from '@/domain/plan'

interface SplitReminderProps {
  plan: RunnerPlan
  onAddSplit: () => void
}

/** A miss shows that the pace is off but not by how much, so the next trip would likely miss too. */
export function SplitReminder({
  plan: { spots, hero },
  onAddSplit,
}: SplitReminderProps): ReactNode {
  const waitedInVain = spots.some(
    ({ state, passing, missed, presence }) => state === 'passed' && passing && (missed || presence),
  )
  if (!waitedInVain || hero.kind === 'finished') return null
  return (
    <Notice
      variant="accent"
      icon={Timer}
      message="Didn't see them? A time from the official tracker sets the pace right."
      action={{ label: 'Enter it', onPress: onAddSplit }}
    />
  )
}
