import type { Spot } from '../atlas'
import type { Format } from '../format'
import type { BibColor } from '../records'
import { standingSide } from '../sides'
import { standingPlace } from './sideWords'

function lookHere(spot: Spot, bibColor: BibColor | null, format: Format): string {
  const side = standingSide(spot, bibColor)
  const hand =
    side.kind === 'known'
      ? `on your ${side.runnerSide} (${side.compass} side)`
      : `on your ${side.orange.runnerSide} if your bib is orange, or your ${side.others.runnerSide} if it's blue or pink`
  return `${format.courseMark(spot.courseMeters)}: ${standingPlace(spot)}, ${hand}.`
}

/** "Tell your runner": the mile, corner and side of each spot, in the order they pass them. */
export function runnerNote(
  spots: readonly Spot[],
  bibColor: BibColor | null,
  format: Format,
): string {
  const lines = [...spots]
    .sort((a, b) => a.order - b.order)
    .map((spot) => lookHere(spot, bibColor, format))
  const needsColor = spots.some((spot) => standingSide(spot, bibColor).kind === 'either')
  return [
    "I'll be cheering for you! Look for me here:",
    ...lines,
    ...(needsColor ? ['Which color is your bib?'] : []),
  ].join('\n')
}
