// What the hero card says in its largest type.
import { finishRange, hasFinished } from '@/domain/forecast'
import {
  formatDate,
  formatMinutes,
  formatRaceTime,
  unbroken,
  type ClockParts,
  type Format,
} from '@/domain/format'
import type { Target } from '@/domain/hero'
import type { RunnerPlan } from '@/domain/plan'
import { isRaceDay, minutesUntil, roundMinute, SECOND } from '@/domain/time'
import { countdownTo, type Countdown } from './countdown'
import type { AnsweringKind, HeroOf } from './types'

export interface HeadlineWords {
  /** The words that lead into the figure, as one phrase. */
  lead: string
  figure: ClockParts
  note?: string
  /** The whole card in one sentence, for a screen reader. */
  sentence: string
  countdown?: Countdown
  warning?: 'time-to-go' | 'running-late'
  /** The figure is a time to travel by, so the spot and its range need a row of their own. */
  isDeadline?: boolean
}

function leaveWords(
  { runner, now }: RunnerPlan,
  { target, urgent }: HeroOf<'leave'>,
  format: Format,
): HeadlineWords {
  const { leaveBy, origin } = target.journey
  const date = isRaceDay(runner.raceYear, now) ? undefined : formatDate(leaveBy)
  const countdown = countdownTo(leaveBy, now, runner.raceYear)
  const when = `${format.clock(leaveBy)}${date ? ` on ${date}` : ''}, ${countdown.words}`
  return {
    lead: 'Leave by',
    figure: format.clockParts(leaveBy),
    note: date,
    sentence: `Leave by ${when}, from ${origin.name} for ${target.spot.name}, where ${runner.name} passes ${format.range(target.passing)}.`,
    countdown,
    warning: urgent ? 'time-to-go' : undefined,
    isDeadline: true,
  }
}

/** The range at a spot, and how long to keep watching after it. */
function watchWords(
  { runner, now }: RunnerPlan,
  { spot, passing, mayBeLate }: Target,
  lead: string,
  format: Format,
): HeadlineWords {
  const until = format.watchEnd(passing)
  return {
    lead: `${lead} · ${spot.name}`,
    figure: { ...format.rangeParts(passing), period: '' },
    note: `Keep watching until ${unbroken(until)}`,
    sentence: `${lead}: ${runner.name} passes ${spot.name} ${format.range(passing)}, and keep watching until ${until}.`,
    countdown: countdownTo(roundMinute(passing.earliest), now, runner.raceYear),
    warning: mayBeLate ? 'running-late' : undefined,
  }
}

function onTheWayWords(
  plan: RunnerPlan,
  { target }: HeroOf<'on-the-way'>,
  format: Format,
): HeadlineWords {
  const { runner, now } = plan
  const { beThereBy } = target.journey
  if (minutesUntil(beThereBy, now) < 0) return watchWords(plan, target, 'On the way', format)
  const countdown = countdownTo(beThereBy, now, runner.raceYear)
  return {
    lead: `On the way · be ${unbroken('there by')}`,
    figure: format.clockParts(beThereBy),
    sentence: `On the way to ${target.spot.name}: be there by ${format.clock(beThereBy)}, ${countdown.words}, as ${runner.name} passes ${format.range(target.passing)}.`,
    countdown,
    isDeadline: true,
  }
}

function finishAreaWords(
  { runner }: RunnerPlan,
  { passing }: Target,
  format: Format,
): HeadlineWords {
  return {
    lead: 'Head to the finish area',
    figure: format.rangeParts(passing),
    note: `When ${runner.name} should cross the line`,
    sentence: `Head to the finish area, where ${runner.name} should finish ${format.range(passing)}.`,
  }
}

function finishedWords({ runner, progress, now }: RunnerPlan, format: Format): HeadlineWords {
  const { center } = finishRange(progress)
  const day = isRaceDay(runner.raceYear, now)
    ? ''
    : ` on ${formatDate(progress.start)}, ${runner.raceYear}`
  if (hasFinished(progress)) {
    const time = formatRaceTime((center - progress.start) / SECOND)
    return {
      lead: `${runner.name} finished in`,
      figure: { time, period: '' },
      note: `Unofficial. Crossed at ${format.clock(center)}${day}.`,
      sentence: `${runner.name} finished at ${format.clock(center)}${day}, in an unofficial ${time}.`,
    }
  }
  const estimate = roundMinute(center)
  return {
    lead: `${runner.name} likely finished at`,
    figure: format.clockParts(estimate),
    note: `An estimate: about ${formatMinutes(minutesUntil(estimate, progress.start))}${day}.`,
    sentence: `${runner.name} likely finished at ${format.clock(estimate)}${day}, which is an estimate.`,
  }
}

export function headlineWords(
  plan: RunnerPlan,
  hero: HeroOf<AnsweringKind>,
  format: Format,
): HeadlineWords {
  switch (hero.kind) {
    case 'leave':
      return leaveWords(plan, hero, format)
    case 'on-the-way':
      return onTheWayWords(plan, hero, format)
    case 'at-spot':
      return watchWords(plan, hero.target, 'Stay here', format)
    case 'finish-area':
      return finishAreaWords(plan, hero.target, format)
    case 'finished':
      return finishedWords(plan, format)
  }
}
