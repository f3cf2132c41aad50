import { sceneOfSpot } from '@/data/scenes'
import { spots } from '@/data/spots'
import type { LatLng } from '@/domain/geo'
import { turnedMeters } from '@/domain/map/projection'
import type { Path } from '@/domain/map/scene'
import { distanceTo, segmentsOf } from '@/domain/map/shapes'
import { BIB_COLORS } from '@/domain/records'

/** Every spot, on both courses, for each bib color and for none. */
export const spotCases = spots.flatMap((spot) =>
  [2025, 2026].flatMap((year) =>
    [...BIB_COLORS, null].map((bibColor) => ({
      name: `${spot.id}, ${year}, ${bibColor ?? 'unknown'} bib`,
      spot,
      year,
      bibColor,
      scene: sceneOfSpot(spot, year, bibColor),
    })),
  ),
)

/** The inside of a card on phones from 320 to 430 points wide, and on tablets. */
export const CARD_WIDTHS = [286, 288, 326, 341, 356, 358, 378, 396, 480, 606, 640]

export function metersFromPath(place: LatLng, path: Path): number {
  const segments = segmentsOf(
    path.map((point) => turnedMeters(place, point, 0)),
    0,
  )
  return Math.min(...segments.map((segment) => distanceTo(segment, { x: 0, y: 0 })))
}
