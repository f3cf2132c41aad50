import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { Button, Sheet } from '@/components/shared'
import { spotById } from '@/data/spots'
import type { Spot } from '@/domain/atlas'
import type { RunnerPlan } from '@/domain/plan'
import type { Sighting } from '@/domain/records'
import type { CoursePlace } from '@/domain/sightingDraft'
import type { Instant } from '@/domain/time'
import { useSightingActions } from '@/hooks/useSightingActions'
import { useSightingFollowUp } from '@/hooks/useSightingFollowUp'
import { FollowUpSheet } from './FollowUpSheet'
import { SightingForm } from './SightingForm'
import { SplitForm } from './SplitForm'

export type SightingRequest =
  { kind: 'edit'; sighting: Sighting } | { kind: 'add'; spot: Spot } | { kind: 'split' }

interface SightingSheetProps {
  plan: RunnerPlan
  request: SightingRequest | null
  onClose: () => void
}

/** Adds, edits or removes a sighting or a split. Keep it mounted: it also shows a tap's follow-ups. */
export function SightingSheet({ plan, request, onClose }: SightingSheetProps): ReactNode {
  const followUp = useSightingFollowUp()
  return (
    <>
      {request && <Editor plan={plan} request={request} onClose={onClose} />}
      {followUp?.draft.runner.id === plan.runner.id && (
        <FollowUpSheet plan={plan} followUp={followUp} />
      )}
    </>
  )
}

function Editor({
  plan,
  request,
  onClose,
}: SightingSheetProps & { request: SightingRequest }): ReactNode {
  const { save, remove } = useSightingActions(plan.runner)
  const sighting = request.kind === 'edit' ? request.sighting : undefined
  const spot = request.kind === 'add' ? request.spot : sighting && spotById(sighting.spotId)
  const noun = spot ? 'sighting' : 'split'

  function handleSave(place: CoursePlace, seenAt: Instant): void {
    if (place.id === sighting?.spotId && seenAt === sighting.seenAt) onClose()
    else void save(place, seenAt, sighting?.id).then((isSaved) => isSaved && onClose())
  }

  const form = { plan, sighting, onSave: handleSave }
  return (
    <Sheet
      open
      title={sighting ? `Edit ${noun}` : `Add a ${noun}`}
      subtitle={spot ? `Where and when you saw ${plan.runner.name}` : 'From the official tracker'}
      onClose={onClose}
    >
      {spot ? <SightingForm {...form} spot={spot} /> : <SplitForm {...form} />}
      {sighting && (
        <Button
          variant="danger"
          icon={Trash}
          label={`Remove ${noun}`}
          onPress={() => {
            remove(sighting)
            onClose()
          }}
        />
      )}
    </Sheet>
  )
}
