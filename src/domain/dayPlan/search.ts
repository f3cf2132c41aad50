// The exact search for the best chain of stops. See docs/day-plan.md.
import type { Spot } from '../atlas'
import type { DayChoices } from '../records'
import { Contenders, isBetter, type Chain } from './chains'
import { openPins, stopsLeft } from './choices'
import { hasCheeredAt, isFinish, isStandingAt, type Chance, type Day } from './day'
import { AMPLE_SLACK_MINUTES, buildNetwork, runnerBit, type Network } from './network'
import { Waits, type Wait } from './waits'

function spotSet(spots: readonly Spot[]): number {
  return spots.reduce((set, { order }) => set | (1 << order), 0)
}

/** The spots that someone passes after a stop is over. */
function spotsAfter({ curbs }: Network, { nodes }: Wait): Spot[] {
  const end = nodes.at(-1)?.index ?? 0
  return curbs.filter((curb) => (curb.nodes.at(-1)?.index ?? 0) > end).map(({ spot }) => spot)
}

function emptyChain(day: Day, choices: DayChoices): Chain {
  return {
    last: null,
    before: null,
    pins: 0,
    runners: day.seen.reduce((set, { runner }) => set | runnerBit(day, runner), 0),
    sightings: 0,
    trips: 0,
    slack: AMPLE_SLACK_MINUTES,
    stopsLeft: stopsLeft(day, choices),
  }
}

function stopsOf({ before, last }: Chain): Chance[][] {
  return before && last ? [...stopsOf(before), last.nodes.map(({ chance }) => chance)] : []
}

/** Gives the chances to take at each stop. It yields often, so that a caller can pause or drop it. */
export function* searchStops(day: Day, choices: DayChoices): Generator<void, Chance[][]> {
  const network = yield* buildNetwork(day, choices)
  const waits = new Waits(network)
  const pins = spotSet(openPins(day, choices))
  const contendersAt = new Map<Wait, Contenders>()

  function extend(chains: readonly Chain[], wait: Wait, slack: number): void {
    const pin = pins & spotSet([wait.spot])
    const contenders =
      contendersAt.get(wait) ?? new Contenders(pins & spotSet(spotsAfter(network, wait)))
    contendersAt.set(wait, contenders)
    for (const chain of chains) {
      const staysPut = !chain.last && isStandingAt(day, wait.spot)
      const newStops = staysPut && hasCheeredAt(day, wait.spot) ? 0 : 1
      if (newStops > chain.stopsLeft) continue
      contenders.consider({
        last: wait,
        before: chain,
        pins: chain.pins | pin,
        runners: chain.runners | wait.runners,
        sightings: chain.sightings + wait.nodes.length,
        trips: chain.trips + (staysPut ? 0 : 1),
        slack: Math.min(chain.slack, slack),
        stopsLeft: chain.stopsLeft - newStops,
      })
    }
  }

  const endsAsAsked = ({ last }: Chain): boolean =>
    !choices.endAtFinish || isFinish(day, last?.spot)
  let best = emptyChain(day, choices)
  for (const [first, slack] of waits.after(network)) extend([best], first, slack)
  for (const wait of waits.inOrder()) {
    const chains = contendersAt.get(wait)?.chains ?? []
    for (const chain of chains) if (isBetter(chain, best, endsAsAsked)) best = chain
    for (const [next, slack] of waits.after(wait)) extend(chains, next, slack)
    yield
  }
  return stopsOf(best)
}
