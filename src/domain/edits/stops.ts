import type { Stop, UserData } from '../records'

function marked(stops: readonly Stop[], stop: Stop, isMarked: boolean): Stop[] {
  const others = stops.filter(
    ({ runnerId, spotId }) => runnerId !== stop.runnerId || spotId !== stop.spotId,
  )
  return isMarked ? [...others, stop] : others
}

export function withStopChosen(data: UserData, stop: Stop, chosen: boolean): UserData {
  return { ...data, stops: marked(data.stops, stop, chosen) }
}

export function withoutStopsOf(data: UserData, runnerId: string): UserData {
  return { ...data, stops: data.stops.filter((stop) => stop.runnerId !== runnerId) }
}

/** "I missed them", or taking that back. */
export function withMiss(data: UserData, stop: Stop, missed: boolean): UserData {
  return { ...data, misses: marked(data.misses, stop, missed) }
}
