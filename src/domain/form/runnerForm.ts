// The runner form's rules: from what was entered to what is stored, and back.
import { secondsInHour, secondsInMinute } from 'date-fns/constants'
import * as z from 'zod/mini'
import { clamp } from '@/utils/numbers'
import { plainFigure } from '@/utils/typedText'
import { readCustomStart, type StartHours } from './customStart'
import { durationReadings } from './durationText'
import { readBib, readLookFor, readName, type Reading } from './fieldText'
import { formatDuration, type Format } from '../format'
import { readGoal } from './goalText'
import { LIMITS, runnerSchema, type BibColor, type Runner } from '../records'
import type { Instant } from '../time'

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
    goal: formatDuration(runner?.goalSeconds ?? USUAL_GOAL),
    bib: runner?.bib ?? '',
    bibColor: runner?.bibColor ?? null,
    lookFor: runner?.lookFor ?? '',
  }
}

function readWith<Entry, Value>(
  read: (entry: Entry) => Reading<Value>,
): z.ZodMiniType<Awaited<Value>, Entry> {
  return z.transform((entry: Entry, { issues }) => {
    const reading = read(entry)
    if ('value' in reading) return reading.value
    issues.push({ code: 'custom', message: reading.message, input: entry })
    return z.NEVER
  })
}

function readWave(waveId: string | null): Reading<string> {
  return waveId ? { value: waveId } : { message: "Choose their wave. It's printed on the bib." }
}

function readGoalSeconds(typed: string): Reading<number> {
  const reading = readGoal(typed)
  return reading.kind === 'goal' ? { value: reading.seconds } : reading
}

export function runnerFormSchema(
  hours: StartHours,
  format: Format,
): z.ZodMiniType<RunnerDetails, RunnerEntries> {
  return z.pipe(
    z.object({
      name: readWith(readName),
      waveId: readWith(readWave),
      startOverride: readWith((start: Instant | null) => readCustomStart(start, hours, format)),
      goal: readWith(readGoalSeconds),
      bib: readWith(readBib),
      bibColor: runnerSchema.shape.bibColor,
      lookFor: readWith(readLookFor),
    }),
    z.transform(({ goal, ...details }) => ({ ...details, goalSeconds: goal })),
  )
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
