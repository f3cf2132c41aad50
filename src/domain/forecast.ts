// When a runner passes, whatever the spectator does.
import { present } from '@/utils/lists'
import type { Atlas, Wave } from './atlas'
import { passRange, progressOf, RACE_METERS, type PassRange, type Progress } from './pace'
import type { Runner, Sighting } from './records'
import { MINUTE, type Instant } from './time'
import { watchWindow, type WatchWindow } from './watchWindow'

/** From the finish line to the street, where runners can be met. */
export const WALK_OFF_MINUTES = { least: 30, most: 60 } as const

export type Passing = PassRange & WatchWindow

type Starter = Pick<Runner, 'waveId' | 'raceYear' | 'startOverride'>

/** A wave that a later schedule drops becomes its last wave. */
export function waveOf(atlas: Atlas, runner: Omit<Starter, 'startOverride'>): Wave {
  const waves = atlas.waves(runner.raceYear)
  return present(waves.find(({ id }) => id === runner.waveId) ?? waves[waves.length - 1], 'wave')
}

export function startOf(atlas: Atlas, runner: Starter): Instant {
  return runner.startOverride ?? waveOf(atlas, runner).startTime
}

/** The records of one runner, out of everyone's. */
export function ofRunner<T extends { runnerId: string }>(all: readonly T[], runnerId: string): T[] {
  return all.filter((record) => record.runnerId === runnerId)
}

export function runnerProgress(
  atlas: Atlas,
  runner: Runner,
  sightings: readonly Sighting[],
): Progress {
  return progressOf(startOf(atlas, runner), runner.goalSeconds, ofRunner(sightings, runner.id))
}

/** Gives null at or behind the latest sighting. */
export function passingAt(atlas: Atlas, progress: Progress, courseMeters: number): Passing | null {
  if (courseMeters <= progress.anchor.courseMeters) return null
  const range = passRange(progress, courseMeters)
  const { watchFrom, watchUntil } = watchWindow(atlas.windowModel, progress, courseMeters, range)
  const { center, earliest, latest } = range
  return { center, earliest, latest, watchFrom, watchUntil }
}

export function hasFinished({ anchor }: Progress): boolean {
  return anchor.courseMeters >= RACE_METERS
}

/** A single instant once they were seen there, and the projected range until then. */
export function finishRange(progress: Progress): PassRange {
  const { seenAt } = progress.anchor
  return hasFinished(progress)
    ? { center: seenAt, earliest: seenAt, latest: seenAt }
    : passRange(progress, RACE_METERS)
}

export function meetingRange(progress: Progress): Omit<PassRange, 'center'> {
  const { center } = finishRange(progress)
  return {
    earliest: center + WALK_OFF_MINUTES.least * MINUTE,
    latest: center + WALK_OFF_MINUTES.most * MINUTE,
  }
}
