import type { PlacedArrow } from '@/domain/map/marks'
import { projectPath, type Projection } from '@/domain/map/projection'
import type { Path } from '@/domain/map/scene'
import { stepped, type Point } from '@/domain/map/shapes'

function tenths(value: number): number {
  return Math.round(value * 10) / 10
}

export function trace(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${tenths(x)} ${tenths(y)}`).join('L')}`
}

/** Many lines as the data of one SVG path, which costs far less than an element for each. */
export function traceLines(projection: Projection, paths: readonly Path[]): string {
  return paths.map((path) => trace(projectPath(projection, path))).join('')
}

export function traceRings(projection: Projection, rings: readonly Path[]): string {
  return rings.map((ring) => `${trace(projectPath(projection, ring))}Z`).join('')
}

export function traceArrow({ center, angleDeg }: PlacedArrow): string {
  const tip = stepped(center, 2, angleDeg)
  return trace([stepped(tip, 4.8, angleDeg - 137), tip, stepped(tip, 4.8, angleDeg + 137)])
}
