import type { StartHours } from '@/domain/form/customStart'
import { onRaceDay } from '@/domain/time'
import { startScheduleFor } from './starts'

export function startHoursFor(raceYear: number): StartHours {
  const { elite, waves } = startScheduleFor(raceYear)
  const starts = [...elite.map(({ time }) => time), ...waves].map((time) =>
    onRaceDay(raceYear, time),
  )
  return { raceYear, firstStart: Math.min(...starts), lastWave: Math.max(...starts) }
}
