// The stops that the search can make, found as it reaches them.
import { present } from '@/utils/lists'
import type { Spot } from '../atlas'
import {
  NO_WAY,
  runnersWhere,
  slackBetween,
  type Curb,
  type Network,
  type Node,
  type RunnerSet,
} from './network'

/** Waiting at one spot for one set of runners. */
export interface Wait {
  spot: Spot
  runners: RunnerSet
  nodes: readonly Node[]
  /** To each node, by index: the least slack that any of these runners leaves. */
  slackTo: readonly number[]
}

export class Waits {
  private readonly known = new Map<Curb, Wait[]>()
  private readonly byFirstNode: Wait[][]

  constructor(network: Network) {
    this.byFirstNode = network.slackTo.map(() => [])
    for (const curb of network.curbs) this.known.set(curb, [])
  }

  /** Where one can go next, with the slack of the leg there. */
  after(from: Pick<Wait, 'slackTo'>): Map<Wait, number> {
    const onward = new Map<Wait, number>()
    for (const [curb, byRunners] of this.known) {
      const inReach = runnersWhere(curb.nodes, (node) => slackBetween(from, node) !== NO_WAY)
      for (const party of curb.parties) {
        const runners = party & inReach
        if (runners === 0) continue
        const wait = (byRunners[runners] ??= this.add(curb, runners))
        if (!onward.has(wait))
          onward.set(
            wait,
            least(wait.nodes, (node) => slackBetween(from, node)),
          )
      }
    }
    return onward
  }

  /** Legs only lead forward in time, so each comes after all that lead to it, even if found meanwhile. */
  *inOrder(): Generator<Wait> {
    for (const waits of this.byFirstNode) yield* waits
  }

  private add(curb: Curb, runners: RunnerSet): Wait {
    const nodes = curb.nodes.filter(({ runner }) => runner & runners)
    const first = present(nodes[0], 'runner to wait for')
    const slackTo = first.slackTo.map((_, index) =>
      least(nodes, (node) => slackBetween(node, { index })),
    )
    const wait = { spot: curb.spot, runners, nodes, slackTo }
    this.byFirstNode[first.index]?.push(wait)
    return wait
  }
}

function least(nodes: readonly Node[], slackOf: (node: Node) => number): number {
  return nodes.reduce((slack, node) => Math.min(slack, slackOf(node)), Infinity)
}
