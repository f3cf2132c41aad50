import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import {
  ChoiceGroup,
  Column,
  GroupedCard,
  SectionLabel,
  Sheet,
  ToggleRow,
  type Choice,
} from '@/components/shared'
import { spots } from '@/data/spots'
import type { Refusal } from '@/domain/dayPlan/bestPlan'
import { refusalReason, STEP_FREE_CAVEAT } from '@/domain/dayPlan/words'
import { formatCount } from '@/domain/format'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import { useDayChoices } from '@/hooks/useDayChoices'
import { SpotChoiceRow } from './SpotChoiceRow'

const NO_LIMIT = 0
const LEAST_ROW_HEIGHT = 66

const STOP_LIMITS: readonly Choice<number>[] = [
  ...[1, 2, 3, 4, 5].map((value) => ({
    value,
    label: String(value),
    spoken: `At most ${formatCount(value, 'stop')}`,
  })),
  { value: NO_LIMIT, label: 'Any', spoken: 'Any number of stops' },
]

interface ChoicesSheetProps {
  /** What the choices come to, since the sheet hides the plan. */
  outcome: string
  refusals: readonly Refusal[]
  onClose: () => void
}

export function ChoicesSheet({ outcome, refusals, onClose }: ChoicesSheetProps): ReactNode {
  return (
    <Sheet open title="Your choices" subtitle={outcome} onClose={onClose}>
      <Choices refusals={refusals} />
    </Sheet>
  )
}

/** A component of its own, so that a tap on a choice does not render the sheet around it. */
function Choices({ refusals }: Pick<ChoicesSheetProps, 'refusals'>): ReactNode {
  const { choices, choose, chooseSpot } = useDayChoices()
  // The spots come a frame late, as the sheet slides in. Their card is its full height at once.
  const shown = useAfterPaint(spots) ?? []
  return (
    <Column gap="md">
      <SectionLabel>Most stops</SectionLabel>
      <ChoiceGroup
        label="Most stops"
        variant="segmented"
        choices={STOP_LIMITS}
        value={choices.maxStops ?? NO_LIMIT}
        onChange={(limit) => choose({ maxStops: limit === NO_LIMIT ? null : limit })}
      />
      <GroupedCard>
        <ToggleRow
          title="End at the finish"
          value={choices.endAtFinish}
          onChange={(endAtFinish) => choose({ endAtFinish })}
        />
        <ToggleRow
          title="Step-free spots only"
          subtitle={STEP_FREE_CAVEAT}
          value={choices.stepFree}
          onChange={(stepFree) => choose({ stepFree })}
        />
      </GroupedCard>
      <SectionLabel>Pin or skip a spot</SectionLabel>
      <GroupedCard style={styles.spots}>
        {shown.map((spot) => {
          const refusal = refusals.find((each) => each.spot === spot)
          return (
            <SpotChoiceRow
              key={spot.id}
              spot={spot}
              choice={choices.spots[spot.id] ?? null}
              problem={refusal && refusalReason(refusal)}
              onChange={chooseSpot}
            />
          )
        })}
      </GroupedCard>
    </Column>
  )
}

const styles = StyleSheet.create({ spots: { minHeight: spots.length * LEAST_ROW_HEIGHT } })
