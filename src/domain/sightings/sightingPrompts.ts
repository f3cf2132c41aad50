// The questions that stand between a sighting and its save, one at a time.
import type { Atlas, Wave } from '../atlas'
import { startOf } from '../forecast'
import { formatList, type Format } from '../format'
import { goalPace, paceBetween } from '../pace'
import type { Sighting } from '../records'
import { MINUTE, type Instant } from '../time'
import type { SightingDraft } from './sightingDraft'
import { betterWave, type OddPace, type SightingReview } from './sightingReview'
import { sightingLabel } from './sightingWords'
import { isSplit, sightingPlaceName } from './timingMarks'

/** The draft as the answer leaves it, or what else to ask for. Null saves nothing. */
export type Reply = SightingDraft | 'another-spot' | 'custom-start' | null

interface Option {
  label: string
  value: Reply
  tone?: 'accent'
}

interface Prompt {
  title: string
  message: string
  choices: Option[]
}

interface Asking {
  atlas: Atlas
  format: Format
  draft: SightingDraft
}

/** No runner stays at one spot this long, so the spectator has probably moved on. */
const MOVED_ON_AFTER = 10 * MINUTE

const CANCEL: Option = { label: 'Cancel', value: null }

const placeAndTime = (atlas: Atlas, format: Format, sighting: Sighting): string =>
  `${sightingPlaceName(atlas, sighting)} at ${format.clock(sighting.seenAt)}`

/** The first choice is the obvious way out. */
const ledByFirst = (choices: Option[]): Option[] =>
  choices.map((choice, index) => (index === 0 ? { ...choice, tone: 'accent' } : choice))

/** A form has its own field for the place. */
const anotherSpot = ({ entry }: SightingDraft): Option[] =>
  entry === 'tapped' ? [{ label: 'Choose another spot', value: 'another-spot' }] : []

const inWave = (draft: SightingDraft, wave: Wave): SightingDraft => ({
  ...draft,
  runner: { ...draft.runner, waveId: wave.id, startOverride: null },
})

/** Says why a time was refused. Someone seen before their start may be in an earlier wave. */
export function refusalPrompt({ atlas, draft }: Asking, message: string): Prompt {
  const { runner, sighting } = draft
  const isEarly = sighting.seenAt <= startOf(atlas, runner)
  const wave = isEarly && betterWave(atlas, runner, sighting)
  const move = wave ? [{ label: `They started in ${wave.label}`, value: inWave(draft, wave) }] : []
  return {
    title: isEarly ? 'Too early for a sighting' : 'That race is over',
    message,
    choices: ledByFirst([{ label: 'OK', value: null }, ...move]),
  }
}

function replacePrompt({ atlas, format, draft }: Asking, old: Sighting): Prompt {
  const { sighting, runner, dropped } = draft
  const [oldTime, newTime] = [old, sighting].map(({ seenAt }) => format.clock(seenAt))
  // A split at a spot's very distance corrects the time. The spectator was still at that spot.
  const spotId = isSplit(atlas, sighting) ? old.spotId : sighting.spotId
  const replace: Option = {
    label: `Replace with ${newTime}`,
    value: { ...draft, sighting: { ...sighting, spotId }, dropped: [...dropped, old] },
  }
  const ways =
    sighting.seenAt - old.seenAt > MOVED_ON_AFTER
      ? [...anotherSpot(draft), replace]
      : [replace, ...anotherSpot(draft)]
  const hint =
    draft.entry === 'tapped' ? ` If you've moved on, choose where you were at ${newTime}.` : ''
  return {
    title: `Replace the ${sightingLabel(atlas, old)}?`,
    message: `You already have ${runner.name} there at ${oldTime}.${hint}`,
    choices: ledByFirst([...ways, { label: `Keep ${oldTime}`, value: null }]),
  }
}

function orderPrompt({ atlas, format, draft }: Asking, conflicts: Sighting[]): Prompt {
  const { sighting, runner, dropped } = draft
  const isBehind = conflicts.some(({ courseMeters }) => courseMeters > sighting.courseMeters)
  const reason = isBehind
    ? 'comes earlier on the course, so its time should be earlier'
    : 'comes later on the course, so its time should be later'
  const others = conflicts.map((each) => placeAndTime(atlas, format, each))
  const [only, ...more] = conflicts
  const what =
    only && more.length === 0 ? `the ${sightingLabel(atlas, only)}` : `those ${conflicts.length}`
  return {
    title: 'These times are out of order',
    message:
      `You have ${runner.name} at ${formatList(others)}. ` +
      `${sightingPlaceName(atlas, sighting)} ${reason}, but it's ${format.clock(sighting.seenAt)}.`,
    choices: ledByFirst([
      ...anotherSpot(draft),
      { label: `Replace ${what}`, value: { ...draft, dropped: [...dropped, ...conflicts] } },
      CANCEL,
    ]),
  }
}

function otherWavePrompt({ atlas, format, draft }: Asking, wave: Wave): Prompt {
  const { sighting, runner } = draft
  const start = startOf(atlas, runner)
  const paceFrom = (seenAt: Instant): string =>
    format.pace(paceBetween({ courseMeters: 0, seenAt }, sighting))
  return {
    title: `Did ${runner.name} start in ${wave.startTime > start ? 'a later' : 'an earlier'} wave?`,
    message:
      `${placeAndTime(atlas, format, sighting)} means ${paceFrom(start)}, far off their goal of ` +
      `${format.pace(goalPace(runner.goalSeconds))}. From ${wave.label} it's ${paceFrom(wave.startTime)}.`,
    choices: ledByFirst([
      {
        label: `Yes, ${wave.label} at ${format.clock(wave.startTime)}`,
        value: inWave(draft, wave),
      },
      { label: 'Set a custom start', value: 'custom-start' },
      { label: `No, keep the ${format.clock(start)} start`, value: { ...draft, keepsStart: true } },
      ...anotherSpot(draft),
      CANCEL,
    ]),
  }
}

function oddPacePrompt({ atlas, format, draft }: Asking, { pace, verdict }: OddPace): Prompt {
  const comparison = verdict === 'fast' ? 'faster than the world record' : 'slower than a walk'
  const save: Option = { label: 'Save anyway', value: { ...draft, keepsPace: true } }
  return {
    title: `That pace looks too ${verdict}`,
    message:
      `${placeAndTime(atlas, format, draft.sighting)} means a stretch at ` +
      `${format.pace(pace)}, ${comparison}. Check the place and the time.`,
    choices: ledByFirst(
      draft.entry === 'tapped'
        ? [...anotherSpot(draft), save, CANCEL]
        : [{ label: 'Go back and check', value: null }, save],
    ),
  }
}

/** Gives null once nothing is left to ask. */
export function nextPrompt(
  asking: Asking,
  { replaces, conflicts, otherWave, oddPace }: Extract<SightingReview, { kind: 'allowed' }>,
): Prompt | null {
  if (replaces) return replacePrompt(asking, replaces)
  if (conflicts.length > 0) return orderPrompt(asking, conflicts)
  if (otherWave && !asking.draft.keepsStart) return otherWavePrompt(asking, otherWave)
  return oddPace && !asking.draft.keepsPace ? oddPacePrompt(asking, oddPace) : null
}
