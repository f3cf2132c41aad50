// How one chain of stops compares with another.
import type { RunnerSet } from './network'
import type { Wait } from './waits'

export interface Chain {
  /** Its last stop and the chain before that. The empty chain has neither. */
  last: Wait | null
  before: Chain | null
  /** The pinned spots that it stops at, as a bit mask. */
  pins: number
  /** Who is seen at least once, those seen earlier today included. */
  runners: RunnerSet
  sightings: number
  trips: number
  /** That of its tightest leg. */
  slack: number
  stopsLeft: number
}

function sizeOf(set: number): number {
  let size = 0
  for (let rest = set; rest !== 0; rest &= rest - 1) size++
  return size
}

function byTally(a: Chain, b: Chain): number {
  return a.sightings - b.sightings || b.trips - a.trips || a.slack - b.slack
}

/** Whether `a` makes a better day than `b`, if both end here. */
export function isBetter(a: Chain, b: Chain, endsAsAsked: (chain: Chain) => boolean): boolean {
  const lead =
    sizeOf(a.pins) - sizeOf(b.pins) ||
    Number(endsAsAsked(a)) - Number(endsAsAsked(b)) ||
    sizeOf(a.runners) - sizeOf(b.runners) ||
    byTally(a, b)
  return lead > 0
}

/** Of two chains with the same last stop: whether `a` is as good as `b` however they go on. */
function outdoes(a: Chain, b: Chain, pinsAhead: number): boolean {
  if (a.stopsLeft < b.stopsLeft) return false
  // At worst for `a`, the rest of the day hands `b` every pin that it lacks and still can have.
  const leadInPins = sizeOf(a.pins) - sizeOf(b.pins | (a.pins & pinsAhead))
  if (leadInPins !== 0) return leadInPins > 0
  return (b.runners & ~a.runners) === 0 && byTally(a, b) >= 0
}

/** The chains to one stop that may yet turn out best. */
export class Contenders {
  chains: readonly Chain[] = []

  /** `pinsAhead` holds every pinned spot that could come after that stop. */
  constructor(private readonly pinsAhead: number) {}

  consider(chain: Chain): void {
    if (this.chains.some((other) => outdoes(other, chain, this.pinsAhead))) return
    this.chains = [chain, ...this.chains.filter((other) => !outdoes(chain, other, this.pinsAhead))]
  }
}
