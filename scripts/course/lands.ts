// Rough shorelines, which tell the planner whether a walk would cross a river.
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson'
import simplify from 'simplify-js'
import type { LatLng } from '@/domain/geo'
import { packPath } from '@/utils/polyline'

/** About 50 m. The narrowest river beside the course is twice as wide. */
const TOLERANCE_DEGREES = 0.0005
/** Smaller pieces are marsh and rock. */
const LEAST_SQUARE_KM = 0.25
const SQUARE_KM_PER_SQUARE_DEGREE = 111.2 * 84.3

export interface PackedLand {
  name: string
  island: string
  shore: string
}

function squareKm(shore: readonly LatLng[]): number {
  const doubled = shore.reduce((sum, point, index) => {
    const next = shore[index + 1] ?? point
    return sum + (next.lng - point.lng) * (next.lat + point.lat)
  }, 0)
  return (Math.abs(doubled) / 2) * SQUARE_KM_PER_SQUARE_DEGREE
}

function roughShore(ring: readonly Position[]): LatLng[] {
  const points = ring.map(([x = 0, y = 0]) => ({ x, y }))
  return simplify(points, TOLERANCE_DEGREES, true).map(({ x, y }) => ({ lat: y, lng: x }))
}

export function packLands(
  source: FeatureCollection<Polygon | MultiPolygon, { name: string }>,
): PackedLand[] {
  return source.features.flatMap(({ geometry, properties: { name } }) =>
    (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates)
      .map(([outer = []]) => roughShore(outer))
      .filter((shore) => squareKm(shore) >= LEAST_SQUARE_KM)
      .sort((a, b) => squareKm(b) - squareKm(a))
      .map((shore, index) => {
        const piece = index === 0 ? name : `${name} ${index + 1}`
        const island = piece === 'Brooklyn' || piece === 'Queens' ? 'Long Island' : piece
        return { name: piece, island, shore: packPath(shore) }
      }),
  )
}
