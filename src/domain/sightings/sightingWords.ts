// What the app says when it refuses, saves or removes a sighting.
import type { Atlas } from '../atlas'
import type { SightingChange } from '../edits/sightings'
import { hasFinished, startOf, waveOf } from '../forecast'
import { formatDate, formatRaceTime, formatMinutes, type Format } from '../format'
import { minutesBehindGoal, type Progress } from '../pace'
import type { RunnerPlan } from '../plan'
import type { Runner, Sighting } from '../records'
import { isSameDay, SECOND, type Instant } from '../time'
import { refusalOf } from './sightingReview'
import { isSplit, sightingPlaceName } from './timingMarks'

/** "Williamsburg sighting" or "10K split". */
export function sightingLabel(atlas: Atlas, sighting: Sighting): string {
  return `${sightingPlaceName(atlas, sighting)} ${isSplit(atlas, sighting) ? 'split' : 'sighting'}`
}

/** "1 h 52 min 30 s", which nobody takes for a time of day. */
export function elapsedInWords(milliseconds: number): string {
  const seconds = Math.round(milliseconds / SECOND)
  const minutes = formatMinutes(Math.floor(seconds / 60))
  return seconds % 60 === 0 ? minutes : `${minutes.replace(/h$/, 'h 0 min')} ${seconds % 60} s`
}

/** Why a time cannot be a sighting. Gives nothing for one that can. */
export function refusalMessage(
  atlas: Atlas,
  format: Format,
  runner: Runner,
  seenAt: Instant,
  now: Instant,
): string | undefined {
  const start = startOf(atlas, runner)
  if (now <= start) {
    const day = isSameDay(start, now) ? '' : ` on ${formatDate(start)}`
    return `${runner.name} starts at ${format.clock(start)}${day}. A sighting can't come before the start.`
  }
  switch (refusalOf(atlas, runner, seenAt, now)) {
    case 'before-start':
      return `${runner.name} started at ${format.clock(start)}. Enter a time after that.`
    case 'future':
      return `That would be ${format.clock(seenAt)}, which is still to come. It's ${format.clock(now)} in New York.`
    case null:
      return isSameDay(start, seenAt)
        ? undefined
        : `${runner.name} raced on ${formatDate(start)}. A sighting needs a time from that day.`
  }
}

function againstGoal(progress: Progress): string {
  const behind = minutesBehindGoal(progress)
  if (behind === 0) return 'right on goal'
  return `${formatMinutes(Math.abs(behind))} ${behind > 0 ? 'behind' : 'ahead of'} goal`
}

function howItIsGoing(format: Format, progress: Progress): string {
  const { anchor, start, checkpoints, pace } = progress
  if (checkpoints.length === 0) return `Back to goal pace, ${format.pace(pace)}.`
  return hasFinished(progress)
    ? `Finished in ${formatRaceTime((anchor.seenAt - start) / SECOND)}, ${againstGoal(progress)}.`
    : `Pace ${format.pace(pace)}, ${againstGoal(progress)}.`
}

function whatIsNext(format: Format, { hero }: RunnerPlan): string | null {
  switch (hero.kind) {
    case 'leave':
      return `Leave by ${format.clock(hero.target.journey.leaveBy)} for ${hero.target.spot.name}.`
    case 'at-spot':
    case 'on-the-way':
      return `Due at ${hero.target.spot.name} ${format.range(hero.target.passing)}.`
    case 'finish-area':
      return 'Next stop: the finish area.'
    case 'finished':
    case 'no-origin':
      return null
  }
}

/** Says what a change did, from the plan as it stands afterwards. */
export function confirmationOf(
  atlas: Atlas,
  format: Format,
  { added, removed, start }: SightingChange,
  plan: RunnerPlan,
): string {
  const { runner, progress } = plan
  const saved = (sighting: Sighting): string =>
    isSplit(atlas, sighting)
      ? `${sightingLabel(atlas, sighting)} saved.`
      : `Seen at ${sightingPlaceName(atlas, sighting)}, ${format.clock(sighting.seenAt)}.`
  const gone = (sighting: Sighting): string => `${sightingLabel(atlas, sighting)} removed.`
  const newStart =
    runner.startOverride === null
      ? `Moved to ${waveOf(atlas, runner).label}.`
      : `Start set to ${format.clock(progress.start)}.`
  return [
    ...(added.length > 0 ? added.map(saved) : removed.map(gone)),
    start && newStart,
    howItIsGoing(format, progress),
    whatIsNext(format, plan),
  ]
    .filter(Boolean)
    .join(' ')
}
