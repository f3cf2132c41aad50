// What a spectator may know of a runner, and which spots they then ask about.
import { spots } from '@/data/spots'
import { progressOf, RACE_METERS, type Progress } from '@/domain/pace'
import { SECOND, type Instant } from '@/domain/time'
import type { Random } from '../lib/random'
import { goalFromFirst, gunTime, type Finisher } from './finishers'

const FAR_METERS = 4000
const NEAR_METERS = 3000
const TAP_ERROR = 30 * SECOND

/** Runners who were seen all get one goal, so that it gives away nothing about their race. */
const COMMON_GOAL_SECONDS = 4.5 * 3600

/** The distances at which a runner was seen, and the one to predict. */
interface Question {
  seen: readonly number[]
  courseMeters: number
}

export interface Scenario {
  questions: readonly Question[]
  tapError: number
  goalSeconds: (finisher: Finisher) => number
}

/** A question about one runner, with its true answer. The gun fires at instant 0. */
interface Trial {
  progress: Progress
  courseMeters: number
  passedAt: Instant
}

const distances = spots.map((spot) => spot.courseMeters)

function pairs(apart: (meters: number) => boolean): number[][] {
  return distances.flatMap((first) =>
    distances.filter((next) => next > first && apart(next - first)).map((next) => [first, next]),
  )
}

function afterSightings(sightings: number[][], tapError = 0): Scenario {
  const questions = sightings.flatMap((seen) =>
    distances
      .filter((courseMeters) => courseMeters - Math.max(...seen) >= FAR_METERS)
      .map((courseMeters) => ({ seen, courseMeters })),
  )
  return { questions, tapError, goalSeconds: () => COMMON_GOAL_SECONDS }
}

function beforeSightings(goalMeters: number): Scenario {
  return {
    questions: distances.map((courseMeters) => ({ seen: [], courseMeters })),
    tapError: 0,
    goalSeconds: (finisher) => goalFromFirst(goalMeters, finisher),
  }
}

const singles = distances.map((meters) => [meters])
const farPairs = pairs((meters) => meters >= FAR_METERS)
const nearPairs = pairs((meters) => meters < NEAR_METERS)

export const SCENARIOS = {
  A: afterSightings(singles),
  B: afterSightings(farPairs),
  C: afterSightings(nearPairs, TAP_ERROR),
  D: beforeSightings(10_000),
  D2: beforeSightings(RACE_METERS),
}

export function trialOf(
  finisher: Finisher,
  { tapError, goalSeconds }: Scenario,
  { seen, courseMeters }: Question,
  random: Random,
): Trial {
  const sightings = seen.map((meters) => ({
    courseMeters: meters,
    seenAt: gunTime(finisher, meters) + random.between(-tapError, tapError),
  }))
  return {
    progress: progressOf(0, goalSeconds(finisher), sightings),
    courseMeters,
    passedAt: gunTime(finisher, courseMeters),
  }
}
