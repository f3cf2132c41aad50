import { formatRaceTime } from '../format'
import { LIMITS } from '../records'
import { durationReadings } from './durationText'

export type GoalReading =
  | { kind: 'goal'; seconds: number }
  | { kind: 'ambiguous'; choices: number[]; message: string }
  | { kind: 'invalid'; message: string }

export function readGoal(typed: string): GoalReading {
  const { min, max } = LIMITS.goalSeconds
  const readings = durationReadings(typed)
  const choices = readings.filter((seconds) => seconds >= min && seconds <= max)
  const [seconds] = choices

  if (choices.length > 1) {
    const message = `Do you mean ${choices.map(formatRaceTime).join(' or ')}?`
    return { kind: 'ambiguous', choices, message }
  }
  if (seconds !== undefined) return { kind: 'goal', seconds }
  if (readings.length > 0) {
    const message = `Enter a goal between ${formatRaceTime(min)} and ${formatRaceTime(max)}.`
    return { kind: 'invalid', message }
  }
  const message = /:[6-9]\d/.test(typed)
    ? 'Minutes and seconds go up to 59. Enter the goal like 4:05.'
    : 'Enter the goal as hours and minutes, like 4:05.'
  return { kind: 'invalid', message }
}
