// A source of made-up live trains. A build holds it only with EXPO_PUBLIC_ARRIVALS=standin.
import { sundayService } from '@/data/service'
import type { Arrival, ArrivalsSource } from '@/domain/arrivals'
import { MINUTE, SECOND, type Instant } from '@/domain/time'

export interface StandInSettings {
  mode?: 'slow' | 'unreachable' | 'empty'
  /** The header of an alert that is active on every line. */
  alert?: string
}

declare global {
  /** Global, so that a browser test or a console can change it while the app runs. */
  var arrivalsStandIn: StandInSettings | undefined
}

const SLOW_REPLY = 35 * SECOND
/** The last is beyond what the panel shows. */
const MINUTES_AWAY = [2, 5, 11, 19, 34]

function fixedArrivals(stationId: string, now: Instant): Arrival[] {
  const lines = sundayService(stationId).filter((line) => line.stationId === stationId)
  return MINUTES_AWAY.flatMap((minutes, index) => {
    const line = lines[index % lines.length]
    const destination = line?.destinations[0]
    if (!line || !destination) return []
    const { route, direction } = line
    const arrivalTime = now + minutes * MINUTE
    return { stationId, route, direction, destination, arrivalTime, fetchedAt: now }
  })
}

export const standInSource: ArrivalsSource = {
  available: true,
  async getArrivals(stationId, now) {
    const mode = globalThis.arrivalsStandIn?.mode
    if (mode === 'unreachable') throw new Error('The stand-in is unreachable')
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY))
    return mode === 'empty' ? [] : fixedArrivals(stationId, now)
  },
  async getAlerts(routes) {
    const header = globalThis.arrivalsStandIn?.alert
    return header ? [{ routes, header, activePeriods: [] }] : []
  },
}
