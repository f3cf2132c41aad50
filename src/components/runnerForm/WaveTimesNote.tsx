import type { ReactNode } from 'react'
import { Text } from '@/components/shared'
import { startScheduleFor } from '@/data/starts'
import { useIsAwayFromNewYork } from '@/hooks/useFormat'

/** Says when the wave times are another year's, or read differently from the phone's clock. */
export function WaveTimesNote({ raceYear }: { raceYear: number }): ReactNode {
  const isAway = useIsAwayFromNewYork()
  const { year } = startScheduleFor(raceYear)
  const notes = [
    year !== raceYear && `Wave times are from ${year}; ${raceYear} may differ.`,
    isAway && 'All times are New York time.',
  ].filter(Boolean)
  if (notes.length === 0) return null
  return (
    <Text variant="caption" tone="quiet">
      {notes.join('\n')}
    </Text>
  )
}
