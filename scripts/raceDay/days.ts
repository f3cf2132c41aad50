// Joins real runners and the real timetable into race days.
import { rideLegs } from '@/data/rides'
import { wavesFor } from '@/data/starts'
import { LIMITS } from '@/domain/records'
import { MINUTE } from '@/domain/time'
import { clamp } from '@/utils/numbers'
import { seededRandom } from '../lib/random'
import { createReplay } from '../subway/replay'
import type { Timetable } from '../subway/timetable'
import { gunTime, type Finisher } from '../window/finishers'
import type { Day } from './spectator'

const SEED = 1107
const RACE_YEAR = 2027

/** Times Square, Grand Central, Penn Station, Union Square, Columbus Circle and Fulton Street. */
const CENTRAL_STATION_IDS = ['127', '631', 'A28', '635', 'A24', '229']

/** Walks take as long as the app says. The trains are the timetable's, on the route that it shows. */
function travelBy(timetable: Timetable): Day['arrivesAt'] {
  const ride = createReplay(timetable)
  return ({ spot, journey: { origin, trip } }, leftAt) => {
    if (trip.kind !== 'subway') return leftAt + trip.minutes * MINUTE
    const [fromStationId, toStationId] = [origin.station.id, spot.stationId]
    const route = { fromStationId, toStationId, legs: rideLegs(fromStationId, toStationId) }
    return ride(route, leftAt + origin.minutesToStation * MINUTE) + spot.walkMinutes * MINUTE
  }
}

/** Every finisher in every wave, each time with a spectator at one of the central stations. */
export function raceDays(
  finishers: readonly Finisher[],
  timetable: Timetable,
  goalOf: (finisher: Finisher) => number,
): Day[] {
  const random = seededRandom(SEED)
  const arrivesAt = travelBy(timetable)
  return finishers.flatMap((finisher) =>
    wavesFor(RACE_YEAR).map((wave): Day => ({
      runner: {
        id: 'runner',
        name: 'Runner',
        waveId: wave.id,
        startOverride: null,
        goalSeconds: clamp(goalOf(finisher), LIMITS.goalSeconds),
        bib: null,
        createdAt: 0,
        raceYear: RACE_YEAR,
        bibColor: null,
        lookFor: '',
      },
      stationId: random.pick(CENTRAL_STATION_IDS),
      passesAt: (spot) => wave.startTime + gunTime(finisher, spot.courseMeters),
      arrivesAt,
    })),
  )
}
