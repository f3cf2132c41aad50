// Leaves every station for every spot at the app's "Leave by", and rides the Sunday timetable.
import { atlas } from '@/data/atlas'
import { rideLegs } from '@/data/rides'
import type { Move } from '@/domain/journey'
import { planRunner } from '@/domain/plan'
import { FRESH_DATA, type Runner } from '@/domain/records'
import { situationOf } from '@/domain/situation'
import { isMove } from '@/domain/spotPlan'
import { MINUTE, onRaceDay, type Instant } from '@/domain/time'
import { present } from '@/utils/lists'
import { percent, tenths } from '../lib/figures'
import { sourceFolder } from '../lib/files'
import { mean, quantile } from '../subway/collections'
import { fastestJourneysTo } from '../subway/fastest'
import { readTimetable } from '../subway/feed'
import { arrivalOnRaceDay, createReplay, type Route } from '../subway/replay'

const RACE_YEAR = 2027
const GOAL_HOURS = [2.5, 3, 3.5, 4, 4.5, 5, 6, 7]
const MOST_LATE_SHARE = 0.01
const MOST_EARLY_MINUTES = 13

const timetable = readTimetable(sourceFolder(), process.argv[3])
const now = onRaceDay(RACE_YEAR, { hour: 5, minute: 0 })

const runners = atlas.waves(RACE_YEAR).flatMap((wave) =>
  GOAL_HOURS.map((hours): Runner => ({
    id: 'runner',
    name: 'Runner',
    waveId: wave.id,
    startOverride: null,
    goalSeconds: hours * 3600,
    bib: null,
    createdAt: now,
    raceYear: RACE_YEAR,
    bibColor: null,
    lookFor: '',
  })),
)

/** Trips on foot are left out: the timetable has nothing to say about them. */
function subwayMoves(allowances: boolean): Move[] {
  return atlas.stations.flatMap(({ id }) => {
    const pick = { stationId: id, at: now, thatDayOnly: false }
    const data = {
      ...FRESH_DATA,
      settings: { ...FRESH_DATA.settings, allowances },
      whereabouts: { ...FRESH_DATA.whereabouts, pick },
    }
    const situation = situationOf(atlas, data, now, 'off')
    return runners
      .flatMap((runner) => planRunner(atlas, situation, runner).spots.filter(isMove))
      .filter(({ journey }) => journey.trip.kind === 'subway')
  })
}

const fastestTo = new Map(
  atlas.spots.map(({ stationId }) => [stationId, fastestJourneysTo(timetable, stationId)]),
)

const RIDERS: Record<string, (route: Route, start: Instant) => Instant> = {
  'route shown': createReplay(timetable),
  'fastest journey': ({ fromStationId, toStationId }, start) =>
    arrivalOnRaceDay(present(fastestTo.get(toStationId), 'a spot')(fromStationId), start),
}

for (const allowances of [true, false]) {
  const moves = subwayMoves(allowances)
  const rows = Object.entries(RIDERS).map(([name, arrivalOf]) => {
    const minutesEarly = moves.map(({ spot, passing, journey }) => {
      const [fromStationId, toStationId] = [journey.origin.station.id, spot.stationId]
      const legs = rideLegs(fromStationId, toStationId)
      const arrival = arrivalOf({ fromStationId, toStationId, legs }, journey.leaveBy)
      return (passing.earliest - arrival) / MINUTE - spot.walkMinutes
    })
    const late = minutesEarly.filter((minutes) => minutes < 0).map(Math.abs)
    const lateShare = late.length / moves.length
    if (allowances && (lateShare > MOST_LATE_SHARE || mean(minutesEarly) > MOST_EARLY_MINUTES)) {
      console.error(
        `The ${name} may be late on ${percent(MOST_LATE_SHARE)}% of trips and ${MOST_EARLY_MINUTES} minutes early on average.`,
      )
      process.exitCode = 1
    }
    const row = {
      late: late.length,
      'late %': percent(lateShare),
      'latest min': tenths(quantile([0, ...late], 1)),
      'mean early min': tenths(mean(minutesEarly)),
    }
    return [name, row] as const
  })
  console.log(`Allowances ${allowances ? 'on' : 'off'}: ${moves.length} trips by subway`)
  console.table(Object.fromEntries(rows))
}
