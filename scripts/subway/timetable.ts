// One Sunday of the subway. Times are seconds from noon minus 12 hours, and may pass 24:00.
import type { Borough, Direction, Station } from '@/domain/atlas'
import type { LatLng } from '@/domain/geo'

export interface Stop extends LatLng {
  id: string
  name: string
  borough: Borough
  complexId: string
  labels: Record<Direction, string>
  stepFree: Station['stepFree']
}

export interface Call {
  stationId: string
  arrival: number
  departure: number
}

export interface Trip {
  /** As signs name it. */
  route: string
  direction: Direction
  destination: string
  calls: readonly Call[]
}

/** A train that can be boarded at a station. */
export interface Departure extends Call {
  trip: Trip
  /** The call's place in the trip. */
  position: number
  /** The station's side that it leaves from, which is not always the trip's own direction. */
  direction: Direction
}

export interface Timetable {
  feedVersion: string
  sunday: string
  stops: ReadonlyMap<string, Stop>
  trips: readonly Trip[]
  /** By station, in time order. A trip's last call is no departure. */
  departures: ReadonlyMap<string, readonly Departure[]>
  /** Seconds to change from a station to itself, and to each station that is one walk away. */
  transfers: ReadonlyMap<string, ReadonlyMap<string, number>>
}

/** The hours in which spectators set off. */
export const DAYTIME = { from: 8 * 3600, until: 18 * 3600 }

/** The rarest regular trains are 30 minutes apart. A longer gap marks an odd trip or two. */
const LONGEST_REGULAR_GAP = 40 * 60
/** Night service lingers on Sundays: the 3, the 5 and the M start their full runs about now. */
const FULL_SERVICE_FROM = 9 * 3600

/** Assumed where the feed gives no time to change trains, and the least to cross the tracks. */
export const USUAL_CHANGE_SECONDS = 180

export function isDaytime({ departure }: Pick<Call, 'departure'>): boolean {
  return departure >= DAYTIME.from && departure < DAYTIME.until
}

/** Whether these calls, in time order, keep coming all through the daytime. */
export function runsAllDay(calls: readonly Call[]): boolean {
  const times = [...calls.filter(isDaytime).map(({ departure }) => departure), DAYTIME.until]
  return times.every((time, i) => time - (times[i - 1] ?? FULL_SERVICE_FROM) <= LONGEST_REGULAR_GAP)
}

export function callsAfter({ trip, position }: Departure): Call[] {
  return trip.calls.slice(position + 1)
}

/** The walk before the first train or after the last. Infinity where there is no way through. */
export function walkSeconds({ transfers }: Timetable, fromId: string, toId: string): number {
  return fromId === toId ? 0 : (transfers.get(fromId)?.get(toId) ?? Infinity)
}
