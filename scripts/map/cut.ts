// Cuts the ground for one scene out of the city, with no more detail than its widest card shows.
import type { FeatureCollection, LineString, MultiPolygon, Polygon, Position } from 'geojson'
import simplify from 'simplify-js'
import type { PackedBaseMap } from '@/data/baseMap'
import {
  fitProjection,
  NARROWEST,
  project,
  unproject,
  WIDEST,
  type Projection,
} from '@/domain/map/projection'
import type { Framing, StreetKind } from '@/domain/map/scene'
import { mayShowIn, segmentsOf, type Point } from '@/domain/map/shapes'
import { packPath } from '@/utils/polyline'
import { clipRing, joinLines, ringArea } from './geometry'

export type Polygons = FeatureCollection<Polygon | MultiPolygon>
export type Streets = FeatureCollection<LineString, { name: string | null; kind: string }>

interface City {
  land: Polygons
  parks: Polygons
  lakes: Polygons
  streets: Streets
}

/** Room for the view to follow the bib's color across the avenue, and for wide strokes. */
const SPARE_METERS = 40
const SPARE_POINTS = 6
const OUTLINE_TOLERANCE_POINTS = 0.6
const STREET_TOLERANCE_METERS = 2.5
const LEAST_SQUARE_POINTS = 14
/** The scale, in points per meter, from which each kind is drawn. */
const SHOWN_FROM: Record<StreetKind, number> = { avenue: 0.1, street: 0.1, path: 0.4 }

/** Tunnels and driveways are left out. */
const KINDS: Record<string, StreetKind> = {
  major: 'avenue',
  highway: 'avenue',
  bridge: 'avenue',
  street: 'street',
  ramp: 'street',
  drive: 'street',
  transverse: 'street',
  path: 'path',
  link: 'path',
}

/** One sheet at the widest card's scale, large enough to hold the view of every card. */
function sheetFor(framing: Framing): Projection {
  const widest = fitProjection(framing, WIDEST)
  const views = Array.from({ length: WIDEST - NARROWEST + 1 }, (_, extra) =>
    fitProjection(framing, NARROWEST + extra),
  )
  const reach = (side: 'width' | 'height'): number => {
    const meters = Math.max(...views.map((view) => view[side] / view.pointsPerMeter))
    return (meters + 2 * SPARE_METERS) * widest.pointsPerMeter + 2 * SPARE_POINTS
  }
  return { ...widest, width: reach('width'), height: reach('height') }
}

function onSheet(sheet: Projection, positions: readonly Position[]): Point[] {
  return positions.map(([lng = 0, lat = 0]) => project(sheet, { lat, lng }))
}

function packLayer(sheet: Projection, paths: readonly Point[][]): string {
  return paths.map((path) => packPath(path.map((point) => unproject(sheet, point)))).join(' ')
}

function cutPolygons(sheet: Projection, { features }: Polygons): string {
  const rings = features
    .flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
    )
    .map((ring) => clipRing(onSheet(sheet, ring), sheet))
    .filter((ring) => ringArea(ring) >= LEAST_SQUARE_POINTS)
    .map((ring) => simplify(ring, OUTLINE_TOLERANCE_POINTS, true))
  return packLayer(sheet, rings)
}

function cutStreets(sheet: Projection, { features }: Streets): PackedBaseMap['streets'] {
  const streets = new Map<string, { name: string | null; kind: StreetKind; lines: Point[][] }>()
  for (const { geometry, properties } of features) {
    const kind = KINDS[properties.kind]
    if (!kind || sheet.pointsPerMeter < SHOWN_FROM[kind]) continue
    const line = onSheet(sheet, geometry.coordinates)
    if (!segmentsOf(line, 0).some((segment) => mayShowIn(segment, sheet))) continue
    const name = kind === 'path' || properties.kind === 'ramp' ? null : properties.name
    const street = streets.get(name ?? kind) ?? { name, kind, lines: [] }
    // The city's class changes from block to block, but a street should keep one width.
    if (kind === 'avenue') street.kind = kind
    street.lines.push(line)
    streets.set(name ?? kind, street)
  }
  const tolerance = STREET_TOLERANCE_METERS * sheet.pointsPerMeter
  return [...streets.values()].map(({ name, kind, lines }) => {
    const paths = joinLines(lines).map((line) => simplify(line, tolerance, true))
    return { name, kind, paths: packLayer(sheet, paths) }
  })
}

export function cutBaseMap(city: City, framing: Framing): PackedBaseMap {
  const sheet = sheetFor(framing)
  return {
    land: cutPolygons(sheet, city.land),
    parks: cutPolygons(sheet, city.parks),
    lakes: cutPolygons(sheet, city.lakes),
    streets: cutStreets(sheet, city.streets),
  }
}
