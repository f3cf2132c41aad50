import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { DAY } from '@/domain/time'
import { readCsv } from '../lib/files'

/** A Sunday with fewer trips than this share of the busiest one has only part of a timetable. */
const FULL_SERVICE_SHARE = 0.9

export interface Sunday {
  /** As YYYY-MM-DD. */
  date: string
  serviceIds: ReadonlySet<string>
}

const parseDate = (date: string): number => Date.parse(date.replace(/(....)(..)(..)/, '$1-$2-$3'))

function exceptionDays(folder: string): Set<number> {
  const file = join(folder, 'calendar_dates.txt')
  return new Set(existsSync(file) ? readCsv<'date'>(file).map(({ date }) => parseDate(date)) : [])
}

/**
 * The feed's last Sunday with a full timetable and no holiday or other exception. A feed seldom
 * reaches race day, and taking every Sunday service would count seasonal trains twice.
 */
export function lastOrdinarySunday(folder: string, serviceOfEachTrip: readonly string[]): Sunday {
  const services = readCsv<'service_id' | 'sunday' | 'start_date' | 'end_date'>(
    folder,
    'calendar.txt',
  )
    .filter(({ sunday }) => sunday === '1')
    .map((row) => ({
      id: row.service_id,
      start: parseDate(row.start_date),
      end: parseDate(row.end_date),
    }))
  const exceptions = exceptionDays(folder)
  const firstDay = Math.min(...services.map(({ start }) => start))
  const lastDay = Math.max(...services.map(({ end }) => end))

  const sundays: (Sunday & { trips: number })[] = []
  for (let day = lastDay; day >= firstDay; day -= DAY) {
    if (new Date(day).getUTCDay() !== 0 || exceptions.has(day)) continue
    const active = services.filter(({ start, end }) => start <= day && day <= end)
    const serviceIds = new Set(active.map(({ id }) => id))
    const trips = serviceOfEachTrip.filter((id) => serviceIds.has(id)).length
    sundays.push({ date: new Date(day).toISOString().slice(0, 10), serviceIds, trips })
  }

  const mostTrips = Math.max(...sundays.map(({ trips }) => trips))
  const sunday = sundays.find(({ trips }) => trips > mostTrips * FULL_SERVICE_SHARE)
  if (!sunday) throw new Error(`${folder} has no ordinary Sunday. Use the regular subway feed.`)
  return sunday
}
