import type { Spot } from '@/domain/atlas'
import { unpackPath } from '@/utils/polyline'
import packed from './generated/spots.json'

export const spots: readonly Spot[] = packed.map(
  (spot) => ({ ...spot, walkPath: unpackPath(spot.walkPath) }) as Spot,
)

export function spotById(id: string): Spot | undefined {
  return spots.find((spot) => spot.id === id)
}
