// An alert must be enough on its own, on a lock screen.
import type { Atlas } from '../atlas'
import { firstTrain, legsOf } from '../directions/steps'
import { finishRange, meetingRange } from '../forecast'
import { formatCount, formatList, formatMinutes, type Format } from '../format'
import type { Move } from '../journey'
import type { RunnerPlan } from '../plan'
import type { Runner } from '../records'
import type { Departure } from './departures'
import type { AlertWords } from './types'

const MOST_NAMES = 3

/** "Maya and Ben", or "Maya, Ben and 4 others". */
export function someNames(runners: readonly Pick<Runner, 'name'>[]): string {
  const names = runners.map(({ name }) => name)
  if (names.length <= MOST_NAMES) return formatList(names)
  const named = names.slice(0, MOST_NAMES - 1)
  return formatList([...named, formatCount(names.length - named.length, 'other')])
}

function firstStep(atlas: Atlas, move: Move): string {
  const { origin, trip } = move.journey
  if (trip.kind === 'none') return "You're already close by."
  const [leg] = legsOf(atlas, move)
  const boarding = leg && atlas.station(leg.fromStationId)
  return boarding
    ? `Take the ${firstTrain(atlas, move)} at ${boarding.name}.`
    : `Walk from ${origin.name}, about ${formatMinutes(Math.ceil(trip.minutes))}.`
}

export function leaveWords(atlas: Atlas, departure: Departure, format: Format): AlertWords {
  const { runner, spot, passing, journey, alsoSees, misses } = departure
  const opening =
    misses.length > 0
      ? `If you leave, you may miss ${someNames(misses)}. ${runner.name} is due`
      : 'Due'
  return {
    // The time comes first, so that a long name cannot push it off the line.
    title: `Leave by ${format.clock(journey.leaveBy)} for ${someNames([runner, ...alsoSees])}`,
    body: `${opening} at ${spot.name} ${format.range(passing)}. ${firstStep(atlas, departure)}`,
  }
}

export function finishWords({ runner, progress }: RunnerPlan, format: Format): AlertWords {
  return {
    title: `${runner.name} should be finishing`,
    body: `Due at the finish ${format.range(finishRange(progress))}, and out to meet you ${format.range(meetingRange(progress))}.`,
  }
}
