import type { Atlas } from './atlas'
import { runnerProgress, waveOf } from './forecast'
import type { Progress } from './pace'
import type { Runner, UserData } from './records'

/** One of the user's runners in a given race. */
export interface Entrant {
  runner: Runner
  /** Their place among all of the user's runners, which picks their color. */
  index: number
  waveId: string
  progress: Progress
}

export function entrantsOf(
  atlas: Atlas,
  { runners, sightings }: Pick<UserData, 'runners' | 'sightings'>,
  raceYear: number,
): Entrant[] {
  return runners.flatMap((runner, index) => {
    if (runner.raceYear !== raceYear) return []
    const progress = runnerProgress(atlas, runner, sightings)
    return { runner, index, waveId: waveOf(atlas, runner).id, progress }
  })
}
