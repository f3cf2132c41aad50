import type { Spot } from '@/domain/atlas'
import { present } from '@/utils/lists'
import { unpackPath } from '@/utils/polyline'
import packed from './generated/spots.json'
import { SPOT_GUIDES } from './spotGuides'

export const spots: readonly Spot[] = packed.map(
  (spot) =>
    ({
      ...spot,
      ...present(SPOT_GUIDES[spot.id], `guide to ${spot.id}`),
      walkPath: unpackPath(spot.walkPath),
    }) as Spot,
)

export function spotById(id: string): Spot | undefined {
  return spots.find((spot) => spot.id === id)
}
