import type { Runner, Sighting, UserData } from '../records'
import { withRunner } from './runners'

type Start = Pick<Runner, 'waveId' | 'startOverride'>

/** All that one save or removal does, so that Undo can take back that and nothing else. */
export interface SightingChange {
  runnerId: string
  added: readonly Sighting[]
  removed: readonly Sighting[]
  start?: { from: Start; to: Start }
}

export function withoutSightings(data: UserData, dropped: readonly Sighting[]): UserData {
  const ids = new Set(dropped.map(({ id }) => id))
  return { ...data, sightings: data.sightings.filter(({ id }) => !ids.has(id)) }
}

/** Adds sightings, each in place of any with the same id. */
export function withSightings(data: UserData, added: readonly Sighting[]): UserData {
  return { ...data, sightings: [...withoutSightings(data, added).sightings, ...added] }
}

export function isSameStart(a: Start, b: Start): boolean {
  return a.waveId === b.waveId && a.startOverride === b.startOverride
}

/** A runner who has since been deleted stays deleted, and a start that has since changed stays. */
export function withSightingChange(
  data: UserData,
  { runnerId, added, removed, start }: SightingChange,
): UserData {
  const runner = data.runners.find(({ id }) => id === runnerId)
  if (!runner) return data
  const changed = withSightings(withoutSightings(data, removed), added)
  if (!start || !isSameStart(runner, start.from)) return changed
  const { waveId, startOverride } = start.to
  return withRunner(changed, { ...runner, waveId, startOverride })
}

export function reversed({ runnerId, added, removed, start }: SightingChange): SightingChange {
  return {
    runnerId,
    added: removed,
    removed: added,
    start: start && { from: start.to, to: start.from },
  }
}
