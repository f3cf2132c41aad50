import type { ReactNode } from 'react'
import { Avatar } from '@/components/shared'
import type { Runner } from '@/domain/records'
import { useRunners } from '@/hooks/usePlan'
import { useIsCramped } from '@/hooks/useTextRoom'

/** A plan may hold only some runners, and each keeps their color from the full list. */
export function RunnerAvatar({ runner, size }: { runner: Runner; size: number }): ReactNode {
  const index = useRunners().findIndex(({ id }) => id === runner.id)
  if (useIsCramped()) return null
  return <Avatar name={runner.name} index={Math.max(0, index)} size={size} />
}
