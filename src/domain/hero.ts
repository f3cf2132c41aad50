// Picks the one thing that the spectator should do now for a runner.
import { maxBy, present } from '@/utils/lists'
import type { Atlas } from './atlas'
import { isInTime, journeyFor, tripTo, type Move } from './journey'
import { spotOrigin, type NoOriginReason, type Origin } from './origin'
import type { Runner } from './records'
import type { Situation } from './situation'
import { isMove, isOver, type SpotPlan } from './spotPlan'
import { minutesUntil, type Instant } from './time'

export type Target = SpotPlan & Move

export interface NextMove extends Move {
  /** A chosen stop whose leave time comes before the watch window here is over. */
  onlyIfSeen: boolean
  /** What the card will show if the window ends with no sighting. */
  ifUnseen: Move | null
}

export type Hero =
  | { kind: 'finished' }
  | { kind: 'no-origin'; reason: NoOriginReason }
  /** The target's journey starts where they set off, so the steps hold still underground. */
  | { kind: 'on-the-way'; target: Target; dueAt: Instant; nextMove: NextMove | null }
  | { kind: 'at-spot'; target: Target; nextMove: NextMove | null }
  /** `slipped` is the spot that the card left when its leave time went by. */
  | { kind: 'leave'; target: Target; urgent: boolean; slipped: Target | null }
  | { kind: 'finish-area'; target: Target; slipped: Target | null }

/** The same spot and passing, reached from somewhere else. */
export function startingFrom<T extends Pick<Move, 'spot' | 'passing'>>(
  atlas: Atlas,
  origin: Origin,
  move: T,
  runner: Runner,
  settings: Situation['settings'],
): T & Move {
  const trip = tripTo(atlas, origin, move.spot, runner, settings)
  return { ...move, journey: journeyFor(origin, trip, move.passing, settings) }
}

/** The chosen ones, when there are any. */
function preferChosen(targets: Target[]): Target[] {
  const chosen = targets.filter((target) => target.chosen)
  return chosen.length > 0 ? chosen : targets
}

function nextMoveFrom(
  atlas: Atlas,
  { now, settings }: Situation,
  runner: Runner,
  held: Target,
  ahead: Target[],
): NextMove | null {
  const origin = spotOrigin(atlas, held.spot)
  const later = ahead
    .filter(({ spot }) => spot.order > held.spot.order)
    .map((target) => startingFrom(atlas, origin, target, runner, settings))
  const { watchFrom, watchUntil } = held.passing
  const [ifUnseen = null] = preferChosen(
    later.filter(({ journey }) => journey.leaveBy >= watchUntil),
  )
  const next =
    later.find(({ chosen, journey }) => chosen && isInTime(journey, Math.max(now, watchFrom))) ??
    ifUnseen
  if (!next) return null
  const { spot, passing, journey } = next
  return { spot, passing, journey, onlyIfSeen: next !== ifUnseen, ifUnseen }
}

function slippedBefore(next: Target | undefined, ahead: Target[]): Target | null {
  // A spot was on the card only if it outranked the one that is there now.
  const outranks = ({ chosen, spot }: Target): boolean =>
    !next || (chosen === next.chosen ? spot.order < next.spot.order : chosen)
  const left = ahead.filter((target) => target.state === 'too late' && outranks(target))
  const last = maxBy(preferChosen(left), ({ journey }) => journey.leaveBy)
  return last && !last.mayBeLate ? last : null
}

export function pickHero(
  atlas: Atlas,
  situation: Situation,
  runner: Runner,
  spots: readonly SpotPlan[],
): Hero {
  const { now, origin, atSpotSince, heading, settings } = situation
  if (isOver(present(spots[spots.length - 1], 'finish'))) return { kind: 'finished' }
  if (origin.kind === 'none') return { kind: 'no-origin', reason: origin.reason }

  const ahead = spots.filter(isMove).filter((target) => !isOver(target))
  const [next] = preferChosen(ahead.filter(({ state }) => state === 'reachable'))
  const fitsChosenStops = (target: Target): boolean => !next?.chosen || target === next
  const nextMove = (held: Target): NextMove | null =>
    nextMoveFrom(atlas, situation, runner, held, ahead)

  const bound = ahead.find(({ presence }) => presence === 'heading')
  if (heading && bound && (heading.runnerId === runner.id || fitsChosenStops(bound))) {
    const target = startingFrom(atlas, heading.origin, bound, runner, settings)
    return { kind: 'on-the-way', target, dueAt: heading.dueAt, nextMove: nextMove(bound) }
  }

  const here = ahead.find(({ presence }) => presence === 'here')
  if (here && fitsChosenStops(here))
    return { kind: 'at-spot', target: here, nextMove: nextMove(here) }

  // A spot that was already too late on arrival never slipped by.
  const slipped = slippedBefore(
    next,
    ahead.filter(({ journey }) => isInTime(journey, atSpotSince)),
  )
  if (!next)
    return { kind: 'finish-area', target: present(ahead[ahead.length - 1], 'finish'), slipped }
  const urgent = minutesUntil(next.journey.leaveBy, now) <= settings.leadMinutes
  return { kind: 'leave', target: next, urgent, slipped }
}
