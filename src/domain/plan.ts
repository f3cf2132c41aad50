// The one function that screens, alerts and scripts all plan a runner with.
import { minBy, present } from '@/utils/lists'
import type { Atlas } from './atlas'
import { runnerProgress } from './forecast'
import { pickHero, type Hero } from './hero'
import { passedAt, type Progress } from './pace'
import type { Runner } from './records'
import type { Situation } from './situation'
import { planSpots, type SpotPlan } from './spotPlan'
import type { Instant } from './time'

export interface RunnerPlan {
  runner: Runner
  now: Instant
  progress: Progress
  spots: readonly SpotPlan[]
  hero: Hero
}

export function planRunner(atlas: Atlas, situation: Situation, runner: Runner): RunnerPlan {
  const progress = runnerProgress(atlas, runner, situation.sightings)
  const spots = planSpots(atlas, situation, runner, progress)
  const hero = pickHero(atlas, situation, runner, spots)
  return { runner, now: situation.now, progress, spots, hero }
}

/** Where the spectator is, else where they are heading, else the spot whose range is nearest. */
export function currentSpot({ spots, hero, progress, now }: RunnerPlan): SpotPlan {
  // On the way, the origin may still be the spot that they left.
  if (hero.kind === 'on-the-way') return hero.target
  const timeAway = ({ spot, passing }: SpotPlan): number =>
    passing
      ? Math.max(passing.earliest - now, now - passing.latest)
      : now - passedAt(progress, spot.courseMeters)
  return present(
    spots.find(({ presence }) => presence === 'here') ?? minBy(spots, timeAway),
    'spot',
  )
}
