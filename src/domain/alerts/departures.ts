// The trips that get a leave alert: one to each chosen stop, and one for each runner's hero card.
import type { Atlas } from '../atlas'
import { startingFrom, type Hero } from '../hero'
import { isInTime, type Move } from '../journey'
import type { RunnerPlan } from '../plan'
import type { Runner } from '../records'
import type { Situation } from '../situation'
import { isOver, type SpotPlan } from '../spotPlan'
import { ceilMinute, MINUTE, type Instant } from '../time'
import {
  firstToLeave,
  ownWait,
  staysOf,
  watchesAhead,
  type Stay,
  type Stays,
  type Watch,
} from './stays'

export interface Departure extends Watch {
  fireAt: Instant
  /** The other runners whom the same stop serves. */
  alsoSees: Runner[]
  /** Those who may not have passed yet where the spectator stands at the leave time. */
  misses: Runner[]
}

const curbEnd = (from: Stay, watch: Watch): Instant => ownWait(from, watch)?.passing.watchUntil ?? 0

/** False for a trip that works only if the runner is seen before their watch window ends. */
const leavesAfterWindow = (from: Stay, watch: Watch): boolean =>
  watch.journey.leaveBy >= curbEnd(from, watch)

function moveOnCard(hero: Hero): Move | null {
  if (hero.kind === 'leave') return hero.target
  return hero.kind === 'at-spot' || hero.kind === 'on-the-way' ? hero.nextMove : null
}

/** Whether a runner's own stops are all made, and the day goes on with other runners'. */
function hasLeftThePlan({ spots }: RunnerPlan, plans: readonly RunnerPlan[]): boolean {
  const own = spots.filter(({ chosen }) => chosen)
  const isAhead = ({ chosen, state }: SpotPlan): boolean => chosen && state === 'reachable'
  return (
    own.length > 0 &&
    own.every((stop) => isOver(stop) || stop.presence) &&
    plans.some((plan) => plan.spots !== spots && plan.spots.some(isAhead))
  )
}

/** The move on a runner's card, unless the chosen stops already cover or outrank it. */
function cardWatch(
  atlas: Atlas,
  { now, settings }: Situation,
  { first, later, freeAt }: Stays,
  plan: RunnerPlan,
): Watch | undefined {
  const { runner, hero } = plan
  if ('nextMove' in hero && hero.nextMove?.onlyIfSeen && hero.target.spot === first.origin.spot) {
    // Whoever misses the runner and pockets the phone must still be told to move on.
    const hasOthersToSee = later.some(({ watches }) => othersOf(watches, runner).length > 0)
    if (!hasOthersToSee && hero.nextMove.ifUnseen) return { ...hero.nextMove.ifUnseen, runner }
  }
  const move = moveOnCard(plan.hero)
  const ahead = watchesAhead(plan)
  const isChosen = ahead.some(({ spot, chosen }) => chosen && spot === move?.spot)
  const isCovered = later.some(({ watches }) =>
    watches.some((watch) => watch.runner === runner && (!isChosen || watch.spot === move?.spot)),
  )
  if (isCovered) return undefined

  const startsWhereTheyWillBe = move?.journey.origin.spot === first.origin.spot
  if (move && isInTime(move.journey, freeAt) && (startsWhereTheyWillBe || freeAt === now)) {
    const watch = { ...move, runner }
    return leavesAfterWindow(first, watch) ? watch : undefined
  }
  if (freeAt === now) return undefined

  // On another runner's trip, the card still counts from the place that the spectator left.
  return ahead
    .map((watch) => startingFrom(atlas, first.origin, watch, runner, settings))
    .filter(({ journey }) => journey.trip.kind !== 'none' && isInTime(journey, freeAt))
    .find((watch) => leavesAfterWindow(first, watch))
}

function othersOf(watches: readonly Watch[], runner: Runner): Runner[] {
  return [...new Set(watches.map((watch) => watch.runner))].filter((other) => other !== runner)
}

/** Where the chosen stops will have taken the spectator by then. */
function stayAt({ first, later }: Stays, at: Instant): Stay {
  const begun = later.filter(({ watches }) => watches.some(({ journey }) => journey.leaveBy <= at))
  return begun[begun.length - 1] ?? first
}

function missedBy({ runner, spot, journey }: Watch, left: Stay, { later }: Stays): Runner[] {
  const comesBackFor = (wait: Watch): boolean =>
    later
      .filter((stay) => stay !== left && stay.origin.spot === wait.spot)
      .some(({ watches }) => watches.some((watch) => watch.runner === wait.runner))
  const cutShort = left.watches.filter(
    (wait) =>
      wait.spot !== spot && wait.passing.watchUntil > journey.leaveBy && !comesBackFor(wait),
  )
  return othersOf(cutShort, runner)
}

export function departuresOf(
  atlas: Atlas,
  situation: Situation,
  plans: readonly RunnerPlan[],
): Departure[] {
  if (situation.origin.kind === 'none') return []
  const stays = staysOf(atlas, situation, situation.origin, plans)
  const fireAt = (from: Stay, watch: Watch): Instant =>
    Math.max(
      watch.journey.leaveBy - situation.settings.leadMinutes * MINUTE,
      ceilMinute(curbEnd(from, watch)),
    )

  const toStops = stays.later.flatMap(({ watches, previous = stays.first }): Departure[] => {
    const watch = firstToLeave(watches.filter((each) => leavesAfterWindow(previous, each)))
    if (!watch) return []
    const alsoSees = othersOf(watches, watch.runner)
    const misses = missedBy(watch, previous, stays)
    return [{ ...watch, fireAt: fireAt(previous, watch), alsoSees, misses }]
  })
  const onCards = plans.flatMap((plan): Departure[] => {
    const watch = cardWatch(atlas, situation, stays, plan)
    if (!watch || hasLeftThePlan(plan, plans)) return []
    const misses = missedBy(watch, stayAt(stays, watch.journey.leaveBy), stays)
    return [{ ...watch, fireAt: fireAt(stays.first, watch), alsoSees: [], misses }]
  })
  const isOnACard = ({ runner, spot }: Departure): boolean =>
    onCards.some((each) => each.runner === runner && each.spot === spot)
  return [...toStops.filter((each) => !isOnACard(each)), ...onCards]
}
