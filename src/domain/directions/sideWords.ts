// The side of the street in words. On Fourth Avenue each follows the bib's color, or names both.
import type { Instruction, Spot } from '../atlas'
import type { BibColor } from '../records'
import { standingSide, type Side } from '../sides'

const COMPASS_NAMES = { north: 'North', east: 'East', south: 'South', west: 'West' }

/** "West side, runner's left". */
function nameSide({ compass, runnerSide }: Side): string {
  return `${COMPASS_NAMES[compass]} side, runner's ${runnerSide}`
}

/** "Runner's right", for under a label such as "Stand on". */
export function shortSide(spot: Spot, bibColor: BibColor | null): string {
  const side = standingSide(spot, bibColor)
  return side.kind === 'known'
    ? `Runner's ${side.runnerSide}`
    : `${COMPASS_NAMES[side.orange.compass]} side for an orange bib, ${side.others.compass} for blue or pink`
}

export function whereToLook({ runnerBearingDeg }: Spot): string {
  const from = ['south', 'west', 'north', 'east'][Math.round(runnerBearingDeg / 90) % 4]
  return `Runners come from the ${from}.`
}

/** The last step of every trip: which side of which corner, and where to look. */
export function whereToStand(spot: Spot, bibColor: BibColor | null): Instruction {
  const side = standingSide(spot, bibColor)
  const corner = `${standingPlace(spot)}. ${whereToLook(spot)}`
  if (side.kind === 'known') return { title: nameSide(side), detail: corner }
  return {
    title: shortSide(spot, bibColor),
    detail: `${corner} ${COMPASS_NAMES[side.orange.compass]} is the runner's ${side.orange.runnerSide}.`,
  }
}

/** The corner, except at the finish, where the line itself is for ticket holders. */
export function standingPlace(spot: Spot): string {
  return spot.gate ? 'The standing area before the finish line' : spot.corner
}

/** Reads after "Exit at", and leads up the stairs on the side where one stands. */
export function exitWords(spot: Spot, bibColor: BibColor | null): string {
  if (!spot.orangeStandSide) return spot.exit
  const side = standingSide(spot, bibColor)
  const stairs =
    side.kind === 'known'
      ? `${side.compass} side of Fourth Avenue`
      : `${side.orange.compass} side of Fourth Avenue for an orange bib, or the ${side.others.compass} side for blue or pink`
  return `${spot.exit} Take the stairs on the ${stairs}.`
}

export function tipsFor(spot: Spot, bibColor: BibColor | null): readonly string[] {
  if (!spot.orangeStandSide) return spot.tips
  const side = standingSide(spot, bibColor)
  const advice =
    side.kind === 'known'
      ? `${bibColor} bibs run on the ${side.compass} side. Check the stairs`
      : "the bib's color sets the side. Ask your runner"
  return [`Fourth Avenue is divided, and ${advice} before you go up.`, ...spot.tips]
}
