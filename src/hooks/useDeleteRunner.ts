import { withoutRunner } from '@/domain/edits/runners'
import { ofRunner } from '@/domain/forecast'
import { formatCount, formatList } from '@/domain/format'
import type { Runner } from '@/domain/records'
import { ask, toast } from '@/stores/feedbackStore'
import { currentData, edit } from '@/stores/userDataStore'

async function deleteRunner({ id, name }: Runner): Promise<boolean> {
  const { length } = ofRunner(currentData().sightings, id)
  const losses = ['schedule', 'alerts', ...(length > 0 ? [formatCount(length, 'sighting')] : [])]
  const isConfirmed = await ask({
    title: `Delete ${name}?`,
    message: `Their ${formatList(losses)} go too. This can't be undone.`,
    choices: [
      { label: 'Delete', value: true, tone: 'danger' },
      { label: 'Cancel', value: false },
    ],
  })
  if (!isConfirmed) return false
  edit((data) => withoutRunner(data, id))
  toast({ message: `${name} deleted` })
  return true
}

/** Asks, deletes, and tells whether it did. The function never changes between renders. */
export function useDeleteRunner(): typeof deleteRunner {
  return deleteRunner
}
