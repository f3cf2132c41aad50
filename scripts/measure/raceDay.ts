// Simulates race day with the app's planner, real runners and the Sunday timetable.
import { atlas } from '@/data/atlas'
import { percent } from '../lib/figures'
import { sourceFolder } from '../lib/files'
import { raceDays } from '../raceDay/days'
import { HABITS, spectate, type Day } from '../raceDay/spectator'
import { countSightings, shareOf, timedTrips, tripFigures } from '../raceDay/summary'
import { readTimetable } from '../subway/feed'
import { readField } from '../window/finishers'
import { SCENARIOS } from '../window/scenarios'

const MOST_MISSED = 0.045
const LEAST_GAIN = 1.3

/** Enough to show whether the result depends on how the goals were made up. */
const CROSS_CHECK_RUNNERS = 1000

function follow(days: Day[], name: keyof typeof HABITS): { missed: number; sightings: number } {
  const visits = days.flatMap((day) => spectate(atlas, day, HABITS[name]))
  const trips = timedTrips(visits)
  const sightings = countSightings(visits) / days.length
  const bySpot = atlas.spots.map((spot) => [
    spot.name,
    tripFigures(trips.filter((trip) => trip.spot === spot)),
  ])
  const misses = trips.length - countSightings(trips)
  console.log(`${name}: ${sightings.toFixed(2)} sightings a day, and ${misses} trips that miss`)
  console.table({
    ...Object.fromEntries(bySpot),
    'All with a leave time': tripFigures(trips),
    '"Head to the finish area"': tripFigures(visits.filter(({ hadLeaveTime }) => !hadLeaveTime)),
  })
  return { missed: shareOf(trips, 'early', 'late'), sightings }
}

function compare(title: string, days: Day[]): { missed: number; gain: number } {
  console.log(`${title}: ${days.length} race days`)
  const { missed, sightings } = follow(days, 'cheerstop')
  const gain = sightings / follow(days, 'plain').sightings
  console.log(`${percent(missed)}% of trips miss, with ${gain.toFixed(3)} times the sightings.\n`)
  return { missed, gain }
}

const source = sourceFolder()
const timetable = readTimetable(source, process.argv[3])
const { heldOut } = readField(source, 2021)

const days = raceDays(heldOut, timetable, SCENARIOS.D.goalSeconds)
const { missed, gain } = compare('Goal from the first 10K', days)
const obedient = follow(days, 'obedient')
console.log(`${percent(obedient.missed)}% of trips miss when every alert is obeyed.\n`)
compare(
  'Cross-check, goal from the finish time',
  raceDays(heldOut.slice(0, CROSS_CHECK_RUNNERS), timetable, SCENARIOS.D2.goalSeconds),
)

if (missed > MOST_MISSED || gain < LEAST_GAIN) {
  console.error(
    `At most ${percent(MOST_MISSED)}% may miss, with ${LEAST_GAIN} times the sightings.`,
  )
  process.exitCode = 1
}
if (obedient.missed > missed) {
  console.error('Obeying every alert must miss no more runners.')
  process.exitCode = 1
}
