import { ask, clearFeedback, type Question } from '@/stores/feedbackStore'
import { keeper } from '@/stores/userDataStore'
import { useIsRehearsing } from './useRehearsal'

const CONFIRMATION: Question<boolean> = {
  title: 'Delete all data?',
  message:
    "Your runners, sightings, stops, alerts, settings and last location will be removed from this device. This can't be undone.",
  choices: [
    { label: 'Delete everything', value: true, tone: 'danger' },
    { label: 'Cancel', value: false },
  ],
}

const FAILURE: Question<boolean> = {
  title: "Couldn't delete your data",
  message: 'It may still be on this device. Try again, or restart Cheerstop first.',
  choices: [
    { label: 'Try again', value: true, tone: 'danger' },
    { label: 'Close', value: false },
  ],
}

async function eraseAfter(question: Question<boolean>): Promise<void> {
  // An Undo that is still on screen would bring a record back.
  if (await ask(question)) await keeper.erase().then(clearFeedback, () => eraseAfter(FAILURE))
}

/** Asks, and then erases everything. Gives nothing in a rehearsal, which never touches real data. */
export function useDeleteAllData(): (() => void) | undefined {
  return useIsRehearsing() ? undefined : () => void eraseAfter(CONFIRMATION)
}
