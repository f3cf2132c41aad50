// The runner form's rules: from what was entered to what is stored, and back.
import * as v from '@badrap/valita'
import { secondsInHour, secondsInMinute } from 'date-fns/constants'
import { clamp } from '@/utils/numbers'
import { plainFigure } from '@/utils/typedText'
import { formatRaceTime, type Format } from '../format'
import { LIMITS, runnerSchema, type BibColor, type Runner } from '../records'
import type { Instant } from '../time'
import { readCustomStart, type StartHours } from './customStart'
import { durationReadings } from './durationText'
import { readBib, readLookFor, readName, type Reading } from './fieldText'
import { readGoal } from './goalText'

const USUAL_GOAL = 4 * secondsInHour
const GOAL_STEP = 5 * secondsInMinute
export const COMMON_GOALS = [3.5, 4, 4.5, 5, 5.5].map((hours) => hours * secondsInHour)

export const LIST_IS_FULL = `You can follow up to ${LIMITS.runners} runners. Delete one to make room for another.`

/** The form as it stands on screen. */
export interface RunnerEntries {
  name: string
  waveId: string | null
  startOverride: Instant | null
  goal: string
  bib: string
  bibColor: BibColor | null
  lookFor: string
}

export type RunnerDetails = Omit<Runner, 'id' | 'createdAt' | 'raceYear'>

/** A new runner has no wave, since a wrong one that went unnoticed would lose them all day. */
export function entriesOf(runner?: RunnerDetails): RunnerEntries {
  return {
    name: runner?.name ?? '',
    waveId: runner?.waveId ?? null,
    startOverride: runner?.startOverride ?? null,
    goal: formatRaceTime(runner?.goalSeconds ?? USUAL_GOAL),
    bib: runner?.bib ?? '',
    bibColor: runner?.bibColor ?? null,
    lookFor: runner?.lookFor ?? '',
  }
}

function readWith<Entry, Value>(
  entry: v.Type<Entry>,
  read: (entry: Entry) => Reading<Value>,
): v.Type<Value> {
  return entry
    .map(read)
    .chain((reading) => ('value' in reading ? v.ok(reading.value) : v.err(reading.message)))
}

function readWave(waveId: string | null): Reading<string> {
  return waveId ? { value: waveId } : { message: "Choose their wave. It's printed on the bib." }
}

function readGoalSeconds(typed: string): Reading<number> {
  const reading = readGoal(typed)
  return reading.kind === 'goal' ? { value: reading.seconds } : reading
}

export function runnerFormSchema(hours: StartHours, format: Format): v.Type<RunnerDetails> {
  const { startOverride, bibColor } = runnerSchema.shape
  return v
    .object({
      name: readWith(v.string(), readName),
      waveId: readWith(v.string().nullable(), readWave),
      startOverride: readWith(startOverride, (start) => readCustomStart(start, hours, format)),
      goal: readWith(v.string(), readGoalSeconds),
      bib: readWith(v.string(), readBib),
      bibColor,
      lookFor: readWith(v.string(), readLookFor),
    })
    .map(({ goal, ...details }) => ({ ...details, goalSeconds: goal }))
}

/** Where the steppers start: the likeliest reading, else the hours of a half-typed goal. */
export function roughGoal(typed: string): number {
  const [hours = ''] = /^(?:10|0?\d)/.exec(plainFigure(typed.slice(0, 3))) ?? []
  return durationReadings(typed)[0] ?? durationReadings(hours)[0] ?? USUAL_GOAL
}

/** The next round five minutes up or down, within the limits. */
export function steppedGoal(seconds: number, direction: 'up' | 'down'): number {
  const steps = seconds / GOAL_STEP
  const next = direction === 'up' ? Math.floor(steps) + 1 : Math.ceil(steps) - 1
  return clamp(next * GOAL_STEP, LIMITS.goalSeconds)
}
