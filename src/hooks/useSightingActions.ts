import { atlas } from '@/data/atlas'
import type { Spot } from '@/domain/atlas'
import { reversed, withSightingChange, type SightingChange } from '@/domain/edits/sightings'
import type { Format } from '@/domain/format'
import { planRunner } from '@/domain/plan'
import type { Runner, Sighting } from '@/domain/records'
import {
  changeOf,
  draftOf,
  reviewDraft,
  type Report,
  type SightingDraft,
} from '@/domain/sightings/sightingDraft'
import { nextPrompt, refusalPrompt, type Reply } from '@/domain/sightings/sightingPrompts'
import { confirmationOf, refusalMessage, sightingLabel } from '@/domain/sightings/sightingWords'
import { confirmByTouch } from '@/services/haptics'
import { newId } from '@/services/ids'
import { guardPageExit } from '@/services/pageExit'
import { tick } from '@/stores/clockStore'
import { ask, dismissToast, toast, useFeedbackStore, type Question } from '@/stores/feedbackStore'
import { latestSnapshot } from '@/stores/snapshot'
import { currentData, edit } from '@/stores/userDataStore'
import { useFormat } from './useFormat'
import { askForSpot, askForStart } from './useSightingFollowUp'

type Outcome = 'saved' | 'repeat' | 'refused' | 'dismissed'

interface SightingActions {
  /** Records the present instant, however long its questions take to answer. */
  sawThemAt: (spot: Spot) => void
  /** Adds a sighting or, given an id, changes that one. Resolves to whether it was saved. */
  save: (report: Report, id?: string) => Promise<boolean>
  remove: (sighting: Sighting) => void
}

function commit(format: Format, runner: Runner, change: SightingChange): void {
  edit((data) => withSightingChange(data, change))
  confirmByTouch()
  const { situation } = latestSnapshot()
  toast({
    message: confirmationOf(atlas, format, change, planRunner(atlas, situation, runner)),
    action: {
      label: 'Undo',
      onPress: () => edit((data) => withSightingChange(data, reversed(change))),
    },
  })
}

async function draftAfter(
  reply: Reply,
  runner: Runner,
  draft: SightingDraft,
): Promise<SightingDraft | null> {
  if (reply === 'another-spot') {
    const { id, seenAt } = draft.sighting
    const place = await askForSpot(draft)
    // The answers so far were about the wrong spot, so none carries over.
    return place && draftOf(runner, id, { place, seenAt, entry: draft.entry })
  }
  if (reply === 'custom-start') {
    const startOverride = await askForStart(draft)
    return startOverride === null
      ? null
      : { ...draft, runner: { ...runner, startOverride }, keepsStart: true }
  }
  return reply
}

/** The sighting is not saved yet, so a browser asks before it reloads or closes the page. */
function askAbout(
  draft: SightingDraft,
  runner: Runner,
  prompt: Question<Reply>,
): Promise<SightingDraft | null> {
  return ask(prompt)
    .then((reply) => draftAfter(reply, runner, draft))
    .finally(guardPageExit())
}

/** Reviews the draft afresh after each answer, and saves it once nothing is left to ask. */
async function record(format: Format, runner: Runner, draft: SightingDraft): Promise<Outcome> {
  const now = tick()
  const message = refusalMessage(atlas, format, draft.runner, draft.sighting.seenAt, now)
  if (message) {
    const moved = await askAbout(draft, runner, refusalPrompt({ atlas, format, draft }, message))
    return moved ? record(format, runner, moved) : 'refused'
  }

  const review = reviewDraft(atlas, currentData(), draft, now)
  if (review.kind !== 'allowed') return review.kind
  const prompt = nextPrompt({ atlas, format, draft }, review)
  if (!prompt) {
    commit(format, draft.runner, changeOf(currentData(), runner, draft))
    return 'saved'
  }
  // An earlier Undo would change the very sightings that the question is about.
  dismissToast()
  const answered = await askAbout(draft, runner, prompt)
  return answered ? record(format, runner, answered) : 'dismissed'
}

/** The moment of a tap cannot be had again, so backing out of a question leaves a way back to it. */
async function recordTap(format: Format, draft: SightingDraft): Promise<void> {
  const outcome = await record(format, draft.runner, draft)
  const showing = useFeedbackStore.getState()
  // After a double tap, the other tap's Undo or question stays in view.
  if (showing.toast || showing.question) return
  if (outcome === 'repeat')
    toast({ message: `The ${sightingLabel(atlas, draft.sighting)} is already saved.` })
  if (outcome === 'dismissed') {
    toast({
      message: `The ${format.clock(draft.sighting.seenAt)} sighting wasn't saved.`,
      action: { label: 'Review', onPress: () => void recordTap(format, draft) },
    })
  }
}

/** A screen that uses these also renders SightingSheet, which shows their follow-up sheets. */
export function useSightingActions(runner: Runner): SightingActions {
  const format = useFormat()
  return {
    sawThemAt: (place) =>
      void recordTap(format, draftOf(runner, newId(), { place, seenAt: tick(), entry: 'tapped' })),
    save: async (report, id = newId()) =>
      (await record(format, runner, draftOf(runner, id, report))) === 'saved',
    remove: (sighting) =>
      commit(format, runner, { runnerId: runner.id, added: [], removed: [sighting] }),
  }
}
