import Trash from 'lucide-react-native/icons/trash'
import { useEffect, type ReactNode } from 'react'
import { Button, Sheet } from '@/components/shared'
import { spotById } from '@/data/spots'
import type { RunnerPlan } from '@/domain/plan'
import type { Report } from '@/domain/sightings/sightingDraft'
import { BLANK_SPLIT } from '@/domain/sightings/splitEntry'
import { useFeedback } from '@/hooks/useFeedback'
import { useSightingActions } from '@/hooks/useSightingActions'
import { SightingForm } from './SightingForm'
import { SplitForm, type UnsavedSplit } from './SplitForm'
import type { SightingRequest } from './types'

interface EntrySheetProps extends UnsavedSplit {
  plan: RunnerPlan
  request: SightingRequest
  onClose: () => void
}

/** The form that a request calls for, in its sheet. */
export function EntrySheet({ plan, request, onClose, ...typing }: EntrySheetProps): ReactNode {
  const { dismissToast } = useFeedback()
  const { save, remove } = useSightingActions(plan.runner)
  const sighting = request.kind === 'edit' ? request.sighting : undefined
  const spot = request.kind === 'add' ? request.spot : sighting && spotById(sighting.spotId)
  const noun = spot ? 'sighting' : 'split'

  // An earlier Undo could take away the very sighting that is being edited.
  useEffect(() => dismissToast(), [dismissToast])

  async function handleSave(report: Report): Promise<void> {
    const isChanged = report.place.id !== sighting?.spotId || report.seenAt !== sighting.seenAt
    if (isChanged && !(await save(report, sighting?.id))) return
    if (request.kind === 'split') typing.onUnsaved(BLANK_SPLIT)
    onClose()
  }

  const form = { plan, sighting, onSave: handleSave }
  return (
    <Sheet
      open
      title={sighting ? `Edit ${noun}` : `Add a ${noun}`}
      subtitle={spot ? 'Where and when you saw them' : 'From the official tracker'}
      onClose={onClose}
    >
      {spot ? <SightingForm {...form} spot={spot} /> : <SplitForm {...form} {...typing} />}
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
