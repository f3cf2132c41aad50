// What a source of live trains gives, and what the trains panel makes of it.
import type { Direction } from './atlas'
import { MINUTE, type Instant } from './time'

export const SHOWN_MINUTES = 30
const STALE_AFTER = 2 * MINUTE

export interface Arrival {
  stationId: string
  route: string
  direction: Direction
  destination: string
  arrivalTime: Instant
  fetchedAt: Instant
}

export interface Alert {
  routes: readonly string[]
  header: string
  /** A period with no start or no end is open on that side. With no periods, it is always active. */
  activePeriods: readonly { start?: Instant; end?: Instant }[]
}

export interface ArrivalsSource {
  /** False when there is no feed behind it, so that an empty list is not read as "no trains". */
  available: boolean
  getArrivals: (stationId: string, now: Instant) => Promise<Arrival[]>
  getAlerts: (routes: readonly string[]) => Promise<Alert[]>
}

/** One successful fetch for one station. */
export interface StationReport {
  askedAt: Instant
  /** Those still to come when it was asked for, soonest first. */
  arrivals: readonly Arrival[]
  alerts: readonly Alert[]
}

export type LiveTrains =
  | { kind: 'loading' | 'unavailable' }
  /** `asOf` is set once the data is over two minutes old. */
  | { kind: 'trains'; arrivals: readonly Arrival[]; asOf: Instant | null }
  | { kind: 'no-trains'; alerts: readonly Alert[] }

/** Alerts are asked for only when no train is stopping, since only then are they shown. */
export async function fetchReport(
  source: ArrivalsSource,
  { id, routes }: { id: string; routes: readonly string[] },
  now: Instant,
): Promise<StationReport> {
  const arrivals = (await source.getArrivals(id, now))
    .filter(({ stationId, arrivalTime }) => stationId === id && arrivalTime >= now)
    .sort((a, b) => a.arrivalTime - b.arrivalTime)
  // That no train is coming is worth saying even when the reason cannot be had.
  const alerts = arrivals.length > 0 ? [] : await source.getAlerts(routes).catch(() => [])
  const concernsStation = (alert: Alert): boolean =>
    alert.routes.some((route) => routes.includes(route))
  return { askedAt: now, arrivals, alerts: alerts.filter(concernsStation) }
}

function isActive({ activePeriods }: Alert, now: Instant): boolean {
  return (
    activePeriods.length === 0 ||
    activePeriods.some(({ start = -Infinity, end = Infinity }) => start <= now && now < end)
  )
}

export function liveTrainsOf(report: StationReport, now: Instant): LiveTrains {
  const asOf = Math.min(report.askedAt, ...report.arrivals.map(({ fetchedAt }) => fetchedAt))
  const isStale = now - asOf > STALE_AFTER
  const arrivals = report.arrivals.filter(
    ({ arrivalTime }) => arrivalTime >= now && arrivalTime <= now + SHOWN_MINUTES * MINUTE,
  )
  if (arrivals.length > 0) return { kind: 'trains', arrivals, asOf: isStale ? asOf : null }
  // Old data that has run out says nothing about what is coming.
  if (isStale) return { kind: 'unavailable' }
  return { kind: 'no-trains', alerts: report.alerts.filter((alert) => isActive(alert, now)) }
}
