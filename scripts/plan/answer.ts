import { atlas } from '@/data/atlas'
import { breakdownOf } from '@/domain/breakdown'
import { legsOf } from '@/domain/directions/steps'
import { planRunner } from '@/domain/plan'
import { situationOf } from '@/domain/situation'
import { isMove, type SpotPlan } from '@/domain/spotPlan'
import type { Instant } from '@/domain/time'
import { readQuestion } from './question'

export type Answer = { next: string | null; card: string; spots: object[] } | { error: string }

const iso = (at: Instant): string => new Date(at).toISOString()

function spotAnswer(plan: SpotPlan): object {
  const { spot, state } = plan
  if (!isMove(plan)) return { id: spot.id, state }
  const { passing, journey } = plan
  const onFoot = journey.trip.kind !== 'subway'
  return {
    id: spot.id,
    state,
    earliest: iso(passing.earliest),
    latest: iso(passing.latest),
    watchFrom: iso(passing.watchFrom),
    watchUntil: iso(passing.watchUntil),
    leaveBy: iso(journey.leaveBy),
    onFoot,
    minutes: Object.fromEntries(breakdownOf(plan).map(({ kind, minutes }) => [kind, minutes])),
    trains: legsOf(atlas, plan),
  }
}

function answer(line: string): Answer {
  const { now, runner, data } = readQuestion(line)
  // The question says where the spectator is, so its sightings are no clue to that.
  const situation = situationOf(atlas, { ...data, sightings: [] }, now, 'on')
  if (situation.origin.kind === 'none') {
    throw new Error(
      situation.origin.reason === 'staten-island'
        ? 'origin: No train from Staten Island reaches the course. Take the ferry to South Ferry'
        : 'origin: No station is within a 3 km walk. Give a starting station',
    )
  }
  const { hero, spots } = planRunner(atlas, { ...situation, sightings: data.sightings }, runner)
  const next = 'target' in hero && hero.kind !== 'finish-area' ? hero.target.spot.id : null
  return { next, card: hero.kind, spots: spots.map(spotAnswer) }
}

export function answerLine(line: string): Answer {
  try {
    return answer(line)
  } catch (error) {
    return { error: (error as Error).message }
  }
}
