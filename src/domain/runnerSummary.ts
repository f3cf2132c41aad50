// The hero card in a few words, for the Runners list.
import { present } from '@/utils/lists'
import { finishRange, hasFinished, meetingRange } from './forecast'
import { formatDate, formatRaceTime, formatMinutes, type ClockParts, type Format } from './format'
import type { Target } from './hero'
import type { RunnerPlan } from './plan'
import type { SpotPlan } from './spotPlan'
import { ceilMinute, isRaceDay, minutesUntil, roundMinute, SECOND } from './time'

/** Flat, so that a card can skip each minute in which its words stay the same. */
export interface RunnerSummary extends Partial<ClockParts> {
  label: string
  title: string
  detail: string
  /** Says what `time` is. */
  timeLabel?: string
  /** Race day, until it comes. */
  date?: string
  note?: string
  urgent?: boolean
}

function spotWords({ spot, passing }: SpotPlan, format: Format): { title: string; detail: string } {
  return { title: spot.name, detail: format.range(present(passing, 'range of a spot ahead')) }
}

function watchWords({ passing, mayBeLate }: Target, format: Format): Partial<RunnerSummary> {
  return {
    timeLabel: 'Watch until',
    ...format.clockParts(ceilMinute(passing.watchUntil)),
    note: mayBeLate ? 'May be running late' : undefined,
  }
}

function finishedSummary({ runner, progress, now }: RunnerPlan, format: Format): RunnerSummary {
  const wasSeen = hasFinished(progress)
  const { center } = finishRange(progress)
  const finishedAt = wasSeen ? center : roundMinute(center)
  return {
    label: wasSeen ? 'Finished' : 'Likely finished',
    title: `${wasSeen ? 'At' : 'Around'} ${format.clock(finishedAt)}`,
    detail: isRaceDay(runner.raceYear, now)
      ? `Meet ${format.range(meetingRange(progress))}`
      : `The ${runner.raceYear} race`,
    timeLabel: wasSeen ? 'Time' : 'Estimate',
    time: formatRaceTime((finishedAt - progress.start) / SECOND),
  }
}

export function summarizeRunner(plan: RunnerPlan, format: Format): RunnerSummary {
  const { runner, hero, progress, spots, now } = plan
  const date = isRaceDay(runner.raceYear, now) ? undefined : formatDate(progress.start)

  switch (hero.kind) {
    case 'finished':
      return finishedSummary(plan, format)
    case 'no-origin': {
      const ahead = spots.filter(({ state }) => state === 'ahead')
      const next = present(ahead.find(({ chosen }) => chosen) ?? ahead[0], 'spot ahead')
      const note =
        hero.reason === 'searching' ? 'Finding where you are…' : "Tap to say where you'll start"
      return {
        label: 'Next spot',
        ...spotWords(next, format),
        date,
        note,
      }
    }
    case 'on-the-way': {
      const { beThereBy } = hero.target.journey
      return {
        label: 'On your way',
        ...spotWords(hero.target, format),
        ...(minutesUntil(beThereBy, now) < 0
          ? watchWords(hero.target, format)
          : { timeLabel: 'Be there by', ...format.clockParts(beThereBy) }),
      }
    }
    case 'at-spot':
      return {
        label: 'Stay here',
        ...spotWords(hero.target, format),
        ...watchWords(hero.target, format),
      }
    case 'leave': {
      const { leaveBy } = hero.target.journey
      const minutes = minutesUntil(leaveBy, now)
      const countdown = minutes > 0 ? `Leave in ${formatMinutes(minutes)}` : 'Leave now'
      return {
        label: 'Next spot',
        ...spotWords(hero.target, format),
        timeLabel: 'Leave by',
        ...format.clockParts(leaveBy),
        date,
        note: hero.urgent ? countdown : undefined,
        urgent: hero.urgent,
      }
    }
    case 'finish-area':
      return {
        label: 'No spot in reach',
        title: 'Head to the finish area',
        detail: `Finishes ${format.range(finishRange(progress))}`,
      }
  }
}
