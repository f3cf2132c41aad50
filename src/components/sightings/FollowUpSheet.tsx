import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState, type ReactNode } from 'react'
import { Button, Sheet, TimeField } from '@/components/shared'
import { goalPace, paceBetween } from '@/domain/pace'
import type { RunnerPlan } from '@/domain/plan'
import type { SightingDraft } from '@/domain/sightings/sightingDraft'
import { roundMinute, type Instant } from '@/domain/time'
import { useFormat } from '@/hooks/useFormat'
import { dismissFollowUp, type FollowUp } from '@/hooks/useSightingFollowUp'
import { SpotChoices } from './SpotChoices'

/** Asks for the spot or the start time that an answer called for. */
export function FollowUpSheet({
  plan,
  followUp,
}: {
  plan: RunnerPlan
  followUp: FollowUp
}): ReactNode {
  // The dashboard stays mounted under a spot's screen, and only one of the two may ask.
  const isFocused = useIsFocused()
  useEffect(() => dismissFollowUp, [])
  const { seenAt, spotId } = followUp.draft.sighting
  const sheet = {
    open: isFocused,
    subtitle: `The sighting stays at ${useFormat().clock(seenAt)}`,
    onClose: () => followUp.settle(null),
  }
  switch (followUp.kind) {
    case 'spot':
      return (
        <Sheet {...sheet} title="Where did you see them?">
          <SpotChoices plan={plan} at={seenAt} spotId={spotId} onPick={followUp.settle} />
        </Sheet>
      )
    case 'start':
      return (
        <Sheet {...sheet} title="When did they start?">
          <StartForm draft={followUp.draft} onSave={followUp.settle} />
        </Sheet>
      )
  }
}

interface StartFormProps {
  draft: SightingDraft
  onSave: (start: Instant) => void
}

/** Opens on the start that would put the runner right on their goal. */
function StartForm({ draft: { runner, sighting }, onSave }: StartFormProps): ReactNode {
  const format = useFormat()
  const [start, setStart] = useState(
    roundMinute(sighting.seenAt - sighting.courseMeters * goalPace(runner.goalSeconds)),
  )
  const isTooLate = start >= sighting.seenAt
  const pace = paceBetween({ courseMeters: 0, seenAt: start }, sighting)
  return (
    <>
      <TimeField
        label="Start time"
        hint={`New York time. That makes their pace ${format.pace(pace)}.`}
        error={
          isTooLate
            ? `Enter a start before the sighting at ${format.clock(sighting.seenAt)}.`
            : undefined
        }
        raceYear={runner.raceYear}
        value={start}
        onChange={setStart}
      />
      <Button label="Use this start" disabled={isTooLate} onPress={() => onSave(start)} />
    </>
  )
}
