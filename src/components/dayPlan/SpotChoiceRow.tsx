import { memo, type ReactNode } from 'react'
import { Chip, ListRow, Row, Text } from '@/components/shared'
import type { Spot } from '@/domain/atlas'
import type { SpotChoice } from '@/domain/dayPlan/choices'
import { useFormat } from '@/hooks/useFormat'

const OPTIONS = [
  { value: 'pin', label: 'Pin' },
  { value: 'skip', label: 'Skip' },
] as const

interface SpotChoiceRowProps {
  spot: Spot
  choice: SpotChoice
  /** Why the plan cannot stop here, though it was asked to. */
  problem: string | undefined
  onChange: (spotId: string, choice: SpotChoice) => void
}

export const SpotChoiceRow = memo(function SpotChoiceRow({
  spot,
  choice,
  problem,
  onChange,
}: SpotChoiceRowProps): ReactNode {
  const format = useFormat()
  return (
    <ListRow
      title={spot.name}
      subtitle={format.courseMark(spot.courseMeters)}
      trailing={
        <Row gap="xs">
          {OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              aria-label={`${label} ${spot.name}`}
              aria-checked={choice === value}
              selected={choice === value}
              onPress={() => onChange(spot.id, choice === value ? null : value)}
            />
          ))}
        </Row>
      }
    >
      {!!problem && (
        <Text variant="caption" tone="warning">
          {problem}
        </Text>
      )}
    </ListRow>
  )
})
