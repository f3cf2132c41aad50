import { useState, type ReactNode } from 'react'
import { Button, FieldFrame, GroupedCard, ListRow, NumberDot, TimeField } from '@/components/shared'
import { atlas } from '@/data/atlas'
import type { Spot } from '@/domain/atlas'
import { passingAt } from '@/domain/forecast'
import { passedAt } from '@/domain/pace'
import type { RunnerPlan } from '@/domain/plan'
import { refusalMessage } from '@/domain/sightings/sightingWords'
import { floorMinute, type Instant } from '@/domain/time'
import { useFormat } from '@/hooks/useFormat'
import { SpotChoices } from './SpotChoices'
import type { FormProps } from './types'

/** When the runner was due there or, if that is still to come in a race under way, now. */
function likelyTime({ progress, now }: RunnerPlan, { courseMeters }: Spot): Instant {
  const due = passingAt(atlas, progress, courseMeters)?.center ?? passedAt(progress, courseMeters)
  return floorMinute(now > progress.start ? Math.min(due, now) : due)
}

/** The spot and the time of a sighting. */
export function SightingForm({
  plan,
  sighting,
  spot: firstSpot,
  onSave,
}: FormProps & { spot: Spot }): ReactNode {
  const format = useFormat()
  const [spot, setSpot] = useState(firstSpot)
  const [seenAt, setSeenAt] = useState(() => sighting?.seenAt ?? likelyTime(plan, firstSpot))
  const [isChoosing, setChoosing] = useState(false)
  const error = refusalMessage(atlas, format, plan.runner, seenAt, plan.now)

  function handlePick(picked: Spot): void {
    setSpot(picked)
    setChoosing(false)
  }

  if (isChoosing)
    return <SpotChoices plan={plan} at={seenAt} spotId={spot.id} onPick={handlePick} />
  return (
    <>
      <FieldFrame label="Spot">
        <GroupedCard>
          <ListRow
            aria-label={`Spot, ${spot.name}, ${spot.corner}`}
            title={spot.name}
            subtitle={spot.corner}
            leading={<NumberDot number={spot.order} variant="ink" />}
            onPress={() => setChoosing(true)}
          />
        </GroupedCard>
      </FieldFrame>
      <TimeField
        label="Time seen"
        hint="New York time"
        error={error}
        raceYear={plan.runner.raceYear}
        value={seenAt}
        onChange={setSeenAt}
      />
      <Button
        label="Save sighting"
        disabled={Boolean(error)}
        onPress={() => onSave({ place: spot, seenAt, entry: 'clock' })}
      />
    </>
  )
}
