// What the dashboard says of a plan, outside the hero card.
import { atlas } from '@/data/atlas'
import { finishRange, hasFinished, waveOf } from '@/domain/forecast'
import { formatRaceTime, type Format } from '@/domain/format'
import { estimatedMeters, passedAt, RACE_METERS, type Progress } from '@/domain/pace'
import type { RunnerPlan } from '@/domain/plan'
import type { SpotPlan } from '@/domain/spotPlan'
import { roundMinute } from '@/domain/time'

export function targetIdOf({ hero }: RunnerPlan): string | undefined {
  return 'target' in hero ? hero.target.spot.id : undefined
}

/** The goal until there is a sighting, and the real pace from then on. */
export function paceWords({ runner, progress }: RunnerPlan, format: Format): string {
  const pace = format.pace(progress.pace)
  const start = runner.startOverride
    ? `Start ${format.clock(progress.start)}`
    : waveOf(atlas, runner).label
  const goal = `${start} · goal ${formatRaceTime(runner.goalSeconds)}`
  if (hasFinished(progress)) return goal
  return progress.checkpoints.length > 0
    ? `Real pace ${pace} · finish ${format.rangeParts(finishRange(progress)).time}`
    : `${goal} · ${pace}`
}

export function positionWords({ progress, now }: RunnerPlan, format: Format): string {
  if (now < progress.start) return 'Starts on Staten Island'
  if (hasFinished(progress)) return 'Finished'
  const meters = estimatedMeters(progress, now)
  const place =
    meters < RACE_METERS ? `About ${format.courseMark(meters).toLowerCase()}` : 'At the finish'
  return `${place} · estimated`
}

/** "Mile 11.4 · 11:25–11:34", with a single time at or behind a sighting. */
export function passingWords(
  { spot, sighting, passing }: SpotPlan,
  progress: Progress,
  format: Format,
): string {
  const mark = format.courseMark(spot.courseMeters)
  if (sighting) return `${mark} · ${format.clockParts(sighting.seenAt).time}`
  if (passing) return `${mark} · ${format.rangeParts(passing).time}`
  return `${mark} · about ${format.clockParts(roundMinute(passedAt(progress, spot.courseMeters))).time}`
}

/** What a spot means for the spectator, under its state. */
export function spectatorWords(
  { state, presence, journey, missed }: SpotPlan,
  format: Format,
): string | undefined {
  if (missed && state === 'passed') return 'Missed'
  if (presence === 'here') return 'You are here'
  if (state !== 'reachable' || !journey) return undefined
  return presence === 'heading' ? 'On your way' : `Leave ${format.clockParts(journey.leaveBy).time}`
}
