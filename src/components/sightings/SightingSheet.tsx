import { useState, type ReactNode } from 'react'
import type { RunnerPlan } from '@/domain/plan'
import { BLANK_SPLIT } from '@/domain/sightings/splitEntry'
import { useSightingFollowUp } from '@/hooks/useSightingFollowUp'
import { EntrySheet } from './EntrySheet'
import { FollowUpSheet } from './FollowUpSheet'
import type { SightingRequest } from './types'

interface SightingSheetProps {
  plan: RunnerPlan
  request: SightingRequest | null
  onClose: () => void
}

/** Adds, edits or removes a sighting or a split. Keep it mounted: it also shows a tap's follow-ups. */
export function SightingSheet({ plan, request, onClose }: SightingSheetProps): ReactNode {
  const followUp = useSightingFollowUp()
  const [unsaved, setUnsaved] = useState(BLANK_SPLIT)
  return (
    <>
      {request && (
        <EntrySheet
          plan={plan}
          request={request}
          unsaved={unsaved}
          onUnsaved={setUnsaved}
          onClose={onClose}
        />
      )}
      {followUp?.draft.runner.id === plan.runner.id && (
        <FollowUpSheet plan={plan} followUp={followUp} />
      )}
    </>
  )
}
