import type { Sighting, UserData } from '../records'

export function withoutSightings(data: UserData, dropped: readonly Sighting[]): UserData {
  const ids = new Set(dropped.map(({ id }) => id))
  return { ...data, sightings: data.sightings.filter(({ id }) => !ids.has(id)) }
}

/** Adds sightings, each in place of any with the same id. */
export function withSightings(data: UserData, added: readonly Sighting[]): UserData {
  return { ...data, sightings: [...withoutSightings(data, added).sightings, ...added] }
}
