// A spectator who does just what the hero card says, from the morning to the finish.
import { departuresOf } from '@/domain/alerts/departures'
import type { Atlas, Spot } from '@/domain/atlas'
import { withSightings } from '@/domain/edits/sightings'
import { withMiss } from '@/domain/edits/stops'
import { withCheckIn, withHeading, withPickedStation } from '@/domain/edits/whereabouts'
import type { Passing } from '@/domain/forecast'
import type { Move } from '@/domain/journey'
import { planRunner } from '@/domain/plan'
import { FRESH_DATA, type Runner } from '@/domain/records'
import { situationOf } from '@/domain/situation'
import { MINUTE, onRaceDay, type Instant } from '@/domain/time'

const MORNING = { hour: 7, minute: 0 }

/** How a spectator uses the app: its setting, and when they give up on a spot. */
interface Habits {
  allowances: boolean
  givesUpAt: (passing: Passing) => Instant
  /** Sets off the moment that a leave alert comes, even from the curb. */
  obeysAlerts?: boolean
}

const cheerstop: Habits = { allowances: true, givesUpAt: ({ watchUntil }) => watchUntil }

export const HABITS = {
  cheerstop,
  obedient: { ...cheerstop, obeysAlerts: true },
  plain: { allowances: false, givesUpAt: ({ latest }) => latest + 10 * MINUTE },
} satisfies Record<string, Habits>

/** One spectator's race day as it really goes. The planner sees only the runner's record. */
export interface Day {
  runner: Runner
  stationId: string
  passesAt: (spot: Spot) => Instant
  arrivesAt: (move: Move, leftAt: Instant) => Instant
}

export interface Visit {
  spot: Spot
  /** An early runner passed before the spectator came, and a late one after they left. */
  outcome: 'seen' | 'early' | 'late'
  /** False after "Head to the finish area", when the card says that no spot is in reach. */
  hadLeaveTime: boolean
  minutesAtCurb: number
}

export function spectate(atlas: Atlas, day: Day, habits: Habits): Visit[] {
  const { allowances, givesUpAt, obeysAlerts } = habits
  const { runner } = day
  const visits: Visit[] = []
  const settings = { ...FRESH_DATA.settings, allowances }
  let now = onRaceDay(runner.raceYear, MORNING)
  let data = withPickedStation({ ...FRESH_DATA, settings }, atlas, day.stationId, now, 'off')
  let hadLeaveTime = true

  function calledAwayAt(): Instant {
    if (!obeysAlerts) return Infinity
    const situation = situationOf(atlas, data, now, 'off')
    const departures = departuresOf(atlas, situation, [planRunner(atlas, situation, runner)])
    return Math.min(...departures.map(({ fireAt }) => fireAt))
  }

  function watch({ spot, passing }: Move): void {
    const stop = { runnerId: runner.id, spotId: spot.id }
    const seenAt = day.passesAt(spot)
    const until = Math.max(now, Math.min(givesUpAt(passing), calledAwayAt()))
    const isSeen = now <= seenAt && seenAt <= until
    const doneAt = isSeen ? seenAt : until
    const miss = seenAt < now ? 'early' : 'late'
    const minutesAtCurb = (doneAt - now) / MINUTE
    visits.push({ spot, outcome: isSeen ? 'seen' : miss, hadLeaveTime, minutesAtCurb })
    data = isSeen
      ? withSightings(data, [{ ...stop, id: spot.id, courseMeters: spot.courseMeters, seenAt }])
      : withMiss(data, stop, passing, doneAt)
    now = doneAt
  }

  for (;;) {
    const { hero } = planRunner(atlas, situationOf(atlas, data, now, 'off'), runner)
    switch (hero.kind) {
      case 'leave':
      case 'finish-area': {
        hadLeaveTime = hero.kind === 'leave'
        const leavesAt = Math.min(hero.target.journey.leaveBy, calledAwayAt())
        if (now < leavesAt) now = leavesAt
        else data = withHeading(data, runner.id, hero.target, now)
        break
      }
      case 'on-the-way':
        now = day.arrivesAt(hero.target, now)
        data = withCheckIn(data, hero.target.spot.id, now)
        // Not left to the next card, which drops a spot whose window closed on the way.
        watch(hero.target)
        break
      case 'at-spot':
        watch(hero.target)
        break
      case 'finished':
        return visits
      case 'no-origin':
        throw new Error(`No plan can start from station ${day.stationId}`)
    }
  }
}
