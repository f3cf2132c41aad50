import type { Surface } from '@/components/shared'
import type { SpotPlan, SpotState } from '@/domain/spotPlan'

interface StateBadge {
  label: string
  variant: Surface
}

export const STATE_BADGES: Record<SpotState, StateBadge> = {
  seen: { label: 'Seen', variant: 'accent' },
  passed: { label: 'Passed', variant: 'quiet' },
  reachable: { label: 'Reachable', variant: 'tint' },
  'too late': { label: 'Too late', variant: 'warning' },
  ahead: { label: 'Ahead', variant: 'quiet' },
}

/** The most telling word for a spot's state. */
export function badgeOf({ state, presence, missed, mayBeLate }: SpotPlan): StateBadge {
  const badge = STATE_BADGES[state]
  if (state === 'passed' && missed) return { ...badge, label: 'Missed' }
  if (state !== 'reachable' || !presence) return badge
  if (mayBeLate) return { label: 'May be running late', variant: 'warning' }
  return { ...badge, label: presence === 'here' ? 'You are here' : 'On your way' }
}
