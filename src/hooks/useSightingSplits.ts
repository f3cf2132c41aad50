import { useShallow } from 'zustand/react/shallow'
import { atlas } from '@/data/atlas'
import { ofRunner } from '@/domain/forecast'
import { byCourseOrder } from '@/domain/pace'
import type { Sighting } from '@/domain/records'
import { isSplit } from '@/domain/sightings/timingMarks'
import { useData } from '@/stores/userDataStore'

/** A runner's official splits, in course order. */
export function useSightingSplits(runnerId: string): Sighting[] {
  return useData(
    useShallow(({ sightings }) =>
      ofRunner(sightings, runnerId)
        .filter((sighting) => isSplit(atlas, sighting))
        .sort(byCourseOrder),
    ),
  )
}
