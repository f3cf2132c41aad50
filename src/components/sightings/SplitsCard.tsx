import Timer from 'lucide-react-native/icons/timer'
import type { ReactNode } from 'react'
import { Column, GroupedCard, ListRow, SectionLabel, Text } from '@/components/shared'
import { atlas } from '@/data/atlas'
import type { RunnerPlan } from '@/domain/plan'
import type { Sighting } from '@/domain/records'
import { elapsedInWords } from '@/domain/sightings/sightingWords'
import { sightingPlaceName } from '@/domain/sightings/timingMarks'
import { useFormat } from '@/hooks/useFormat'
import { useSightingSplits } from '@/hooks/useSightingSplits'

interface SplitsCardProps {
  plan: RunnerPlan
  onEdit: (split: Sighting) => void
}

/** A runner's official splits. It shows nothing until there is one. */
export function SplitsCard({ plan, onEdit }: SplitsCardProps): ReactNode {
  const format = useFormat()
  const splits = useSightingSplits(plan.runner.id)
  if (splits.length === 0) return null
  return (
    <Column gap="md">
      <SectionLabel>Official splits</SectionLabel>
      <GroupedCard>
        {splits.map((split) => {
          const name = sightingPlaceName(atlas, split)
          const times = `${format.clock(split.seenAt)} · ${elapsedInWords(split.seenAt - plan.progress.start)}`
          return (
            <ListRow
              key={split.id}
              aria-label={`Edit ${name} split, ${times}`}
              icon={Timer}
              title={name}
              subtitle={times}
              trailing={
                <Text variant="control" tone="accent">
                  Edit
                </Text>
              }
              onPress={() => onEdit(split)}
            />
          )
        })}
      </GroupedCard>
    </Column>
  )
}
