// What the split form's three inputs mean together.
import type { Atlas } from '../atlas'
import { formatRaceTime, type Format } from '../format'
import type { RunnerPlan } from '../plan'
import type { Sighting } from '../records'
import { SECOND, type Instant } from '../time'
import { readMark, type MarkReading } from './markText'
import { refusalMessage } from './sightingWords'
import { readSplitTime, type TimeKind, type TimeReading } from './splitTimeText'
import { HALF_MARK, sightingPlaceName } from './timingMarks'

export interface SplitEntry {
  mark: string
  time: string
  timeKind: TimeKind
}

const OTHER_KIND: Record<TimeKind, { kind: TimeKind; hint: string }> = {
  elapsed: { kind: 'clock', hint: 'If you typed the time of day, choose Clock time.' },
  clock: { kind: 'elapsed', hint: 'If you typed the time since their start, choose Elapsed time.' },
}

export const BLANK_SPLIT: SplitEntry = { mark: '', time: '', timeKind: 'elapsed' }

export function splitEntryOf(atlas: Atlas, split: Sighting, start: Instant): SplitEntry {
  const time = formatRaceTime((split.seenAt - start) / SECOND)
  return { mark: sightingPlaceName(atlas, split), time, timeKind: 'elapsed' }
}

export function readSplitEntry(
  atlas: Atlas,
  format: Format,
  { runner, progress, now }: RunnerPlan,
  entry: SplitEntry,
): { mark: MarkReading; time: TimeReading } {
  const mark = readMark(entry.mark)
  const { courseMeters } = mark.kind === 'mark' ? mark.mark : HALF_MARK
  const context = { ...runner, start: progress.start, courseMeters, now }
  const refusal = (reading: TimeReading): string | undefined =>
    reading.kind === 'time'
      ? refusalMessage(atlas, format, runner, reading.at, now)
      : reading.message

  const time = readSplitTime(entry.time, entry.timeKind, context)
  const message = refusal(time)
  // Without a mark the time has no sure meaning yet, so only its form is judged.
  if (!message || mark.kind !== 'mark') return { mark, time }

  const other = OTHER_KIND[entry.timeKind]
  const fitsOtherKind = !refusal(readSplitTime(entry.time, other.kind, context))
  return {
    mark,
    time: { kind: 'problem', message: fitsOtherKind ? `${message} ${other.hint}` : message },
  }
}
