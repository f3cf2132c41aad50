import { LIMITS, type Runner, type UserData, type Whereabouts } from '../records'

export function hasRoomForRunner({ runners }: Pick<UserData, 'runners'>): boolean {
  return runners.length < LIMITS.runners
}

/** Adds a runner, or replaces the one with the same id. */
export function withRunner(data: UserData, runner: Runner): UserData {
  const runners = data.runners.some(({ id }) => id === runner.id)
    ? data.runners.map((other) => (other.id === runner.id ? runner : other))
    : [...data.runners, runner]
  return { ...data, runners }
}

/** The spectator still ends up at the spot that they set off for. */
function withoutTripFor(whereabouts: Whereabouts, runnerId: string): Whereabouts {
  const { heading } = whereabouts
  if (heading?.runnerId !== runnerId) return whereabouts
  return { ...whereabouts, heading: null, checkIn: { spotId: heading.spotId, at: heading.dueAt } }
}

/** Removes a runner and every record about them. */
export function withoutRunner(data: UserData, runnerId: string): UserData {
  const isOthers = (record: { runnerId: string }): boolean => record.runnerId !== runnerId
  return {
    ...data,
    runners: data.runners.filter(({ id }) => id !== runnerId),
    sightings: data.sightings.filter(isOthers),
    stops: data.stops.filter(isOthers),
    misses: data.misses.filter(isOthers),
    notifications: data.notifications.filter(isOthers),
    whereabouts: withoutTripFor(data.whereabouts, runnerId),
    dayChoices: {
      ...data.dayChoices,
      runnerIds: data.dayChoices.runnerIds.filter((id) => id !== runnerId),
    },
  }
}
