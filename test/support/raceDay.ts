// The race of 2027-11-07, for tests. Clock times are New York's.
import { atlas } from '@/data/atlas'
import { spotById } from '@/data/spots'
import { makeFormat } from '@/domain/format'
import { movedBy } from '@/domain/geo'
import { planRunner } from '@/domain/plan'
import { FRESH_DATA } from '@/domain/records'
import { situationOf } from '@/domain/situation'

/** The instant of "9:10" or "10:00:20" on race day. */
export const at = (clock) => Date.parse(`2027-11-07T${clock.replace(/^\d:/, '0$&')}-05:00`)

export const JANUARY = Date.parse('2027-01-07T12:00-05:00')

export const format = makeFormat({ hour12: false, units: 'km' })

export const aRunner = (changes = {}) => ({
  id: 'maya',
  name: 'Maya',
  waveId: '2',
  startOverride: null,
  goalSeconds: 4 * 3600,
  bib: null,
  createdAt: JANUARY,
  raceYear: 2027,
  bibColor: null,
  lookFor: '',
  ...changes,
})

export const aSighting = (spotId, clock, changes = {}) => ({
  id: `${changes.runnerId ?? 'maya'}-${spotId}`,
  runnerId: 'maya',
  spotId,
  courseMeters: spotById(spotId)?.courseMeters ?? Number(spotId),
  seenAt: at(clock),
  ...changes,
})

export const startingAt = (stationId) => ({ pick: { stationId, at: JANUARY, thatDayOnly: false } })

/** An onboarded user who follows Maya from 14 St-Union Sq. */
export const someData = ({ settings, whereabouts = startingAt('635'), ...records } = {}) => ({
  ...FRESH_DATA,
  runners: [aRunner()],
  ...records,
  settings: { ...FRESH_DATA.settings, onboarded: true, ...settings },
  whereabouts: { ...FRESH_DATA.whereabouts, ...whereabouts },
})

export const planOf = (
  data,
  now,
  { world = atlas, status = 'on', runner = data.runners[0] } = {},
) => planRunner(world, situationOf(world, data, now, status), runner)

export const spotOf = (plan, spotId) => plan.spots.find(({ spot }) => spot.id === spotId)

/**
 * A course due north with a spot at each given distance and at the finish, each with its distance
 * as its id. From the station "home", every spot is `tripMinutes` away, the wait included.
 */
export function straightCourse(distances, tripMinutes = 35) {
  const start = { lat: 40, lng: -74 }
  const along = (meters) => movedBy(start, meters, 0)
  const station = (id, point) => ({ ...atlas.stations[0], ...point, id, name: id })
  const spots = [...distances, 42_195].map((courseMeters, index) => ({
    ...spotById('williamsburg'),
    ...along(courseMeters),
    id: String(courseMeters),
    name: `Spot ${courseMeters}`,
    order: index + 1,
    courseMeters,
    stationId: `near-${courseMeters}`,
    walkMinutes: 7,
    walkPath: [410, 10].map((east) => movedBy(along(courseMeters), east, 90)),
  }))
  const stations = [
    station('home', movedBy(start, 20_000, 90)),
    ...spots.map((spot) => station(spot.stationId, spot.walkPath[0])),
  ]
  const shore = [45, 135, 225, 315, 45].map((bearing) => movedBy(start, 100_000, bearing))
  return {
    ...atlas,
    spots,
    stations,
    lands: [{ name: 'Brooklyn', island: 'Long Island', shore }],
    station: (id) => stations.find((each) => each.id === id),
    rideTime: (fromStationId, toStationId) => ({
      fromStationId,
      toStationId,
      ...(fromStationId === toStationId
        ? { minutes: 0, waitMinutes: 0 }
        : { minutes: tripMinutes - 7, waitMinutes: 0 }),
    }),
    course: (year) => ({
      year,
      points: [0, 42_195].map((meters) => ({ ...along(meters), meters })),
    }),
  }
}
