import type { BaseMap, Path, StreetKind } from '@/domain/map/scene'
import { present } from '@/utils/lists'
import { unpackPath } from '@/utils/polyline'
import packedMaps from './generated/baseMaps.json'

/** Each layer is one string of encoded polylines with spaces between, so it loads at no cost. */
export interface PackedBaseMap {
  land: string
  parks: string
  lakes: string
  streets: { name: string | null; kind: StreetKind; paths: string }[]
}

function unpackLayer(layer: string): Path[] {
  return layer.split(' ').filter(Boolean).map(unpackPath)
}

const decoded = new Map<string, BaseMap>()

/** Decodes a base map the first time that it is drawn. */
export function baseMapFor(id: string): BaseMap {
  const known = decoded.get(id)
  if (known) return known
  const packed = present((packedMaps as Record<string, PackedBaseMap>)[id], `base map ${id}`)
  const baseMap = {
    land: unpackLayer(packed.land),
    parks: unpackLayer(packed.parks),
    lakes: unpackLayer(packed.lakes),
    streets: packed.streets.map((street) => ({ ...street, paths: unpackLayer(street.paths) })),
  }
  decoded.set(id, baseMap)
  return baseMap
}
