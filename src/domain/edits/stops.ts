import type { PassRange } from '../pace'
import type { Stop, UserData } from '../records'
import type { Instant } from '../time'

function without<T extends Stop>(stops: readonly T[], stop: Stop): T[] {
  return stops.filter(
    ({ runnerId, spotId }) => runnerId !== stop.runnerId || spotId !== stop.spotId,
  )
}

export function withStopChosen(data: UserData, stop: Stop, chosen: boolean): UserData {
  return { ...data, stops: [...without(data.stops, stop), ...(chosen ? [stop] : [])] }
}

export function withoutStopsOf(data: UserData, runnerId: string): UserData {
  return { ...data, stops: data.stops.filter((stop) => stop.runnerId !== runnerId) }
}

export function withMiss(
  data: UserData,
  stop: Stop,
  { center }: PassRange,
  now: Instant,
): UserData {
  const miss = { ...stop, passedBy: Math.max(center, now) }
  return { ...data, misses: [...without(data.misses, stop), miss] }
}

export function withoutMiss(data: UserData, stop: Stop): UserData {
  return { ...data, misses: without(data.misses, stop) }
}
