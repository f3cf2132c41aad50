import { create } from 'zustand'
import type { Spot } from '@/domain/atlas'
import type { SightingDraft } from '@/domain/sightings/sightingDraft'
import type { Instant } from '@/domain/time'

type Settle<Value> = (value: Value | null) => void

/** An answer that needs more than a dialog's buttons: a spot from the list, or a time. */
export type FollowUp = { draft: SightingDraft } & (
  { kind: 'spot'; settle: Settle<Spot> } | { kind: 'start'; settle: Settle<Instant> }
)

const useOpen = create<{ followUp: FollowUp | null }>(() => ({ followUp: null }))

function open<Value>(build: (settle: Settle<Value>) => FollowUp): Promise<Value | null> {
  dismissFollowUp()
  return new Promise((resolve) => {
    const followUp = build((value) => {
      useOpen.setState({ followUp: null })
      resolve(value)
    })
    useOpen.setState({ followUp })
  })
}

export function dismissFollowUp(): void {
  useOpen.getState().followUp?.settle(null)
}

export function askForSpot(draft: SightingDraft): Promise<Spot | null> {
  return open((settle) => ({ kind: 'spot', draft, settle }))
}

export function askForStart(draft: SightingDraft): Promise<Instant | null> {
  return open((settle) => ({ kind: 'start', draft, settle }))
}

export function useSightingFollowUp(): FollowUp | null {
  return useOpen(({ followUp }) => followUp)
}
