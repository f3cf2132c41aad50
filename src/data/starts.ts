import type { Wave } from '@/domain/atlas'
import { onRaceDay, type ClockTime } from '@/domain/time'
import { editionFor } from './editions'

export interface StartSchedule {
  /** The race that these times were published for. Later races use them until theirs are added. */
  year: number
  /** The starts before wave 1. */
  elite: readonly { label: string; time: ClockTime }[]
  waves: readonly ClockTime[]
}

const schedules: readonly StartSchedule[] = [
  {
    year: 2026,
    elite: [
      { label: 'Pro wheelchair, men', time: { hour: 8, minute: 0 } },
      { label: 'Pro wheelchair, women', time: { hour: 8, minute: 2 } },
      { label: 'Handcycles and some athletes with disabilities', time: { hour: 8, minute: 22 } },
      { label: 'Pro women', time: { hour: 8, minute: 35 } },
      { label: 'Pro men', time: { hour: 9, minute: 5 } },
    ],
    waves: [
      { hour: 9, minute: 10 },
      { hour: 9, minute: 45 },
      { hour: 10, minute: 20 },
      { hour: 10, minute: 55 },
      { hour: 11, minute: 30 },
    ],
  },
]

export function startScheduleFor(raceYear: number): StartSchedule {
  return editionFor(schedules, raceYear)
}

/** A wave's id is its number. */
export function wavesFor(raceYear: number): Wave[] {
  return startScheduleFor(raceYear).waves.map((time, index) => ({
    id: String(index + 1),
    label: `Wave ${index + 1}`,
    startTime: onRaceDay(raceYear, time),
  }))
}
