// The day as a graph for the search. A set of runners is a bit mask, by their place in the day's list.
import type { Spot } from '../atlas'
import type { DayChoices, Runner } from '../records'
import { ruledOut } from './choices'
import { isSeenFrom, SIDES, type Chance, type Day } from './day'
import { firstLeg, soundLegsTo, type Leg } from './legs'

/** More slack than this makes a leg no safer, so it wins no tie. */
export const AMPLE_SLACK_MINUTES = 30

/** The slack of a leg that does not work. */
export const NO_WAY = -1

export type RunnerSet = number

export interface Node {
  chance: Chance
  /** Its place in time among all nodes. */
  index: number
  runner: RunnerSet
  /** The slack of the leg to each node, by index. */
  slackTo: readonly number[]
}

export interface Curb {
  spot: Spot
  nodes: readonly Node[]
  /** The sets of runners that can be worth waiting for here. */
  parties: readonly RunnerSet[]
}

export interface Network {
  curbs: readonly Curb[]
  /** The slack of the first leg to each node, by index. */
  slackTo: readonly number[]
}

export function runnerBit(day: Day, runner: Runner): RunnerSet {
  return 1 << day.runners.indexOf(runner)
}

export function runnersWhere(nodes: readonly Node[], test: (node: Node) => boolean): RunnerSet {
  return nodes.reduce((set, node) => (test(node) ? set | node.runner : set), 0)
}

export function slackBetween(from: Pick<Node, 'slackTo'>, to: Pick<Node, 'index'>): number {
  return from.slackTo[to.index] ?? NO_WAY
}

function slackOf({ works, slackMinutes }: Leg): number {
  return works ? Math.min(slackMinutes, AMPLE_SLACK_MINUTES) : NO_WAY
}

/**
 * The best plan never passes up a runner whom it could wait for. So of all 255 sets, only these
 * matter: everyone on one side of the street who leaves time for each chance at the next stop.
 */
function partiesAt(here: readonly Node[], everywhere: readonly Node[]): RunnerSet[] {
  const leavingTimeFor = (next: Node): RunnerSet =>
    runnersWhere(here, (node) => slackBetween(node, next) !== NO_WAY)

  const parties = new Set(
    SIDES.map((side) => runnersWhere(here, ({ chance }) => isSeenFrom(chance, side))),
  )
  for (const inTime of new Set(everywhere.map(leavingTimeFor))) {
    for (const party of [...parties]) parties.add(party & inTime)
  }
  return [...parties]
}

/** Times every leg once. It yields between chances, so that a caller can pause it. */
export function* buildNetwork(day: Day, choices: DayChoices): Generator<void, Network> {
  const chances = day.chances.filter(({ spot }) => !ruledOut(day, choices, spot))
  const ends = chances.map((to) => ({ spot: to.spot, legFrom: soundLegsTo(day, to) }))
  const nodes: Node[] = []
  for (const [index, chance] of chances.entries()) {
    const slackTo = ends.map(({ spot, legFrom }, endIndex) =>
      endIndex > index && spot !== chance.spot ? slackOf(legFrom(chance)) : NO_WAY,
    )
    nodes.push({ chance, index, runner: runnerBit(day, chance.runner), slackTo })
    yield
  }
  return {
    curbs: day.atlas.spots.map((spot) => {
      const here = nodes.filter(({ chance }) => chance.spot === spot)
      return { spot, nodes: here, parties: partiesAt(here, nodes) }
    }),
    slackTo: chances.map((chance) =>
      chance.presence ? AMPLE_SLACK_MINUTES : slackOf(firstLeg(day, chance)),
    ),
  }
}
