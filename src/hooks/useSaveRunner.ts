import { useState } from 'react'
import { atlas } from '@/data/atlas'
import { hasRoomForRunner, withRunner } from '@/domain/edits/runners'
import { withoutSightings, withSightings } from '@/domain/edits/sightings'
import { startOf } from '@/domain/forecast'
import { LIST_IS_FULL, type RunnerDetails } from '@/domain/form/runnerForm'
import { formatCount, formatList, type Format } from '@/domain/format'
import type { Runner, Sighting } from '@/domain/records'
import { reviewStart } from '@/domain/sightings/sightingReview'
import { sightingLabel } from '@/domain/sightings/sightingWords'
import { newId } from '@/services/ids'
import { tick } from '@/stores/clockStore'
import { ask, toast } from '@/stores/feedbackStore'
import { currentData, edit } from '@/stores/userDataStore'
import { useFormat } from './useFormat'

const KEEP_EDITING = { label: 'Keep editing', value: false }

/** What a new start does to the sightings, or null if the spectator thinks again. */
async function confirmStart(
  before: Runner,
  runner: Runner,
  format: Format,
): Promise<Record<'kept' | 'lost', Sighting[]> | null> {
  const { kept, lost, oddPace } = reviewStart(
    atlas,
    before,
    runner,
    currentData().sightings,
    tick(),
  )
  const start = format.clock(startOf(atlas, runner))

  if (lost.length > 0) {
    const losses = lost.map(
      (each) => `the ${sightingLabel(atlas, each)} at ${format.clock(each.seenAt)}`,
    )
    const agrees = await ask({
      title: `Remove ${formatCount(lost.length, 'sighting')}?`,
      message: `A start at ${start} doesn't fit ${formatList(losses)}.`,
      choices: [{ label: 'Remove and save', value: true, tone: 'danger' }, KEEP_EDITING],
    })
    if (!agrees) return null
  }
  if (oddPace) {
    const agrees = await ask({
      title: `Did they start at ${start}?`,
      message: `That makes the pace to their first sighting ${format.pace(oddPace.pace)}, which is very ${oddPace.verdict}.`,
      choices: [{ label: 'Save anyway', value: true }, KEEP_EDITING],
    })
    if (!agrees) return null
  }
  return { kept, lost }
}

/** Saves one runner, and tells whether it did. The id is fixed, so saving twice adds them once. */
export function useSaveRunner(
  runnerId: string | undefined,
  raceYear: number,
): (details: RunnerDetails) => Promise<boolean> {
  const format = useFormat()
  const [id] = useState(() => runnerId ?? newId())

  return async (details) => {
    const before = currentData().runners.find((runner) => runner.id === id)
    if (!before && !hasRoomForRunner(currentData())) {
      toast({ message: LIST_IS_FULL })
      return false
    }
    const runner = { ...details, id, raceYear, createdAt: before?.createdAt ?? tick() }
    const hasNewStart = before && startOf(atlas, before) !== startOf(atlas, runner)
    const change = hasNewStart ? await confirmStart(before, runner, format) : { kept: [], lost: [] }
    if (!change) return false
    edit((data) =>
      withRunner(withSightings(withoutSightings(data, change.lost), change.kept), runner),
    )
    if (!before) toast({ message: `${runner.name} added` })
    return true
  }
}
