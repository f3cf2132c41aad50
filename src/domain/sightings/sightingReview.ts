// What must be refused, and what must be asked, before a sighting or a new start is saved.
import { minBy } from '@/utils/lists'
import type { Atlas, Wave } from '../atlas'
import { ofRunner, runnerProgress, startOf } from '../forecast'
import {
  byCourseOrder,
  goalPace,
  paceBetween,
  precedes,
  RACE_METERS,
  type Checkpoint,
} from '../pace'
import type { Runner, Sighting } from '../records'
import { MINUTE, type Instant } from '../time'

/** Seconds per kilometer. */
const LIKELY_PACE = { fastest: 120, slowest: 900 }
/** A first sighting this many times slower or faster than the goal is far off. */
const FAR_OFF = 1.2
/** A wave that leaves it this far off explains nothing. */
const HOPELESS = 1.6

export interface OddPace {
  pace: number
  verdict: 'fast' | 'slow'
}

type Refusal = 'before-start' | 'future'

/** How the time was given: by a tap, or afterwards as a clock time or an elapsed time. */
export type Entry = 'tapped' | 'clock' | 'elapsed'

export type SightingReview =
  | { kind: 'refused'; reason: Refusal }
  /** A double tap, which adds nothing. */
  | { kind: 'repeat' }
  /** Each member that is not empty is a question for the spectator. */
  | {
      kind: 'allowed'
      /** The sighting already at that distance. */
      replaces: Sighting | null
      /** Sightings that are out of course order with this one, in either direction. */
      conflicts: Sighting[]
      otherWave: Wave | null
      oddPace: OddPace | null
    }

function oddPaceBetween(from: Checkpoint, to: Checkpoint | undefined): OddPace | null {
  if (!to) return null
  const pace = paceBetween(from, to)
  if (pace < LIKELY_PACE.fastest) return { pace, verdict: 'fast' }
  return pace > LIKELY_PACE.slowest ? { pace, verdict: 'slow' } : null
}

/** The wave that a first sighting fits much better than the runner's own start, if there is one. */
export function betterWave(atlas: Atlas, runner: Runner, first: Checkpoint): Wave | null {
  const onGoal = first.courseMeters * goalPace(runner.goalSeconds)
  const misfit = (start: Instant): number =>
    start < first.seenAt ? Math.abs(Math.log((first.seenAt - start) / onGoal)) : Infinity
  const own = misfit(startOf(atlas, runner))
  if (first.courseMeters === RACE_METERS || own < Math.log(FAR_OFF)) return null

  const best = minBy(atlas.waves(runner.raceYear), ({ startTime }) => misfit(startTime))
  return best && misfit(best.startTime) < Math.min(own / 2, Math.log(HOPELESS)) ? best : null
}

export function refusalOf(
  atlas: Atlas,
  runner: Runner,
  seenAt: Instant,
  now: Instant,
): Refusal | null {
  if (seenAt <= startOf(atlas, runner)) return 'before-start'
  return seenAt > now ? 'future' : null
}

/** Reviews a new sighting, or an edited one, which has the id of the sighting that it changes. */
export function reviewSighting(
  atlas: Atlas,
  runner: Runner,
  sightings: readonly Sighting[],
  candidate: Sighting,
  now: Instant,
  entry: Entry = 'tapped',
): SightingReview {
  const reason = refusalOf(atlas, runner, candidate.seenAt, now)
  if (reason) return { kind: 'refused', reason }

  const start: Checkpoint = { courseMeters: 0, seenAt: startOf(atlas, runner) }
  const others = ofRunner(sightings, runner.id)
    .filter(({ id }) => id !== candidate.id)
    .sort(byCourseOrder)
  const replaces = others.find((other) => other.courseMeters === candidate.courseMeters) ?? null
  if (
    entry === 'tapped' &&
    replaces?.spotId === candidate.spotId &&
    Math.abs(replaces.seenAt - candidate.seenAt) < MINUTE
  ) {
    return { kind: 'repeat' }
  }

  const before = others.filter((other) => precedes(other, candidate))
  const after = others.filter((other) => precedes(candidate, other))
  const kept = [...before, ...after]
  return {
    kind: 'allowed',
    replaces,
    conflicts: others.filter((other) => other !== replaces && !kept.includes(other)),
    // An elapsed time is the same from any start, so it says nothing about the wave.
    otherWave:
      kept.length === 0 && entry !== 'elapsed' ? betterWave(atlas, runner, candidate) : null,
    oddPace:
      oddPaceBetween(before[before.length - 1] ?? start, candidate) ??
      oddPaceBetween(candidate, after[0]),
  }
}

/** Checks a runner's sightings against their new wave or custom start. */
export function reviewStart(
  atlas: Atlas,
  before: Runner,
  runner: Runner,
  sightings: readonly Sighting[],
  now: Instant,
): { kept: Sighting[]; lost: Sighting[]; oddPace: OddPace | null } {
  const shift = startOf(atlas, runner) - startOf(atlas, before)
  const own = ofRunner(sightings, runner.id).sort(byCourseOrder)
  const retimed = own
    .map((each) => (each.elapsed ? { ...each, seenAt: each.seenAt + shift } : each))
    .filter(({ seenAt }) => seenAt <= now)
  const { start, checkpoints } = runnerProgress(atlas, runner, retimed)
  const kept = retimed.filter((each) => checkpoints.includes(each))
  return {
    kept,
    lost: own.filter((each) => !kept.some(({ id }) => id === each.id)),
    oddPace: oddPaceBetween({ courseMeters: 0, seenAt: start }, kept[0]),
  }
}
