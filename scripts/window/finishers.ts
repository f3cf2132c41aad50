// Real runners' splits, divided once into those that are fitted on and those that are scored.
import { RACE_METERS, type Checkpoint, paceBetween } from '@/domain/pace'
import { SECOND } from '@/domain/time'
import { present } from '@/utils/lists'
import { readCsv } from '../lib/files'

const MATS = [5000, 10_000, 15_000, 20_000, 21_097, 25_000, 30_000, 35_000, 40_000, RACE_METERS]

/** The files are shuffled, so their first rows are a random sample. */
const FITTING_ROWS = 3000

const GOAL_STEP_SECONDS = 300

export interface Finisher {
  /** Milliseconds from the gun to the start line. */
  startDelay: number
  /** The start line and every timing mat, in milliseconds from the gun. */
  mats: readonly Checkpoint[]
}

interface Field {
  fitting: Finisher[]
  heldOut: Finisher[]
}

/** 2021's results have no start delays, so each row borrows that of the same row of 2014. */
export function readField(source: string, year: 2014 | 2021): Field {
  const delays = readCsv<'start_delay_s'>(source, 'splits/nyc-2014.csv')
  const finishers = readCsv(source, `splits/nyc-${year}.csv`).map((row, index) => {
    const startDelay = Number(present(delays[index], 'start delay').start_delay_s) * SECOND
    const mats = MATS.map((courseMeters) => ({
      courseMeters,
      seenAt: startDelay + Number(present(row[`net_s_${courseMeters}m`], 'split')) * SECOND,
    }))
    return { startDelay, mats: [{ courseMeters: 0, seenAt: startDelay }, ...mats] }
  })
  return { fitting: finishers.slice(0, FITTING_ROWS), heldOut: finishers.slice(FITTING_ROWS) }
}

/** Milliseconds from the gun to a distance, at an even pace between mats. */
export function gunTime({ mats }: Finisher, courseMeters: number): number {
  const next = mats.findIndex((mat) => mat.courseMeters >= courseMeters)
  const before = present(mats[next - 1], 'mat before')
  const pace = paceBetween(before, present(mats[next], 'mat after'))
  return Math.round(before.seenAt + (courseMeters - before.courseMeters) * pace)
}

/** Goals are not in the results. This carries the pace of the first `meters` to the finish. */
export function goalFromFirst(meters: number, finisher: Finisher): number {
  const netSeconds = (gunTime(finisher, meters) - finisher.startDelay) / SECOND
  return Math.round((netSeconds * RACE_METERS) / meters / GOAL_STEP_SECONDS) * GOAL_STEP_SECONDS
}
