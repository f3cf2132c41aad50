// How lines and areas are painted, on the drawn map, the phone's map and the legend alike.
import type { MapColors } from '@/constants/mapColors'
import { LINE_WIDTHS } from '@/domain/map/metrics'
import type { AreaKind, LineKind } from '@/domain/map/scene'

interface Stroke {
  stroke: string
  strokeWidth: number
  strokeDasharray?: number[]
}

const LINES: Record<LineKind, { color: 'course' | 'label' | 'ink'; dashes?: number[] }> = {
  course: { color: 'course' },
  distantCourse: { color: 'course' },
  oldCourse: { color: 'label', dashes: [5, 6.5] },
  walk: { color: 'ink', dashes: [0.1, 6] },
  walkOff: { color: 'ink', dashes: [0.1, 6] },
}

export const ROUNDED = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const

export function lineInk(kind: LineKind, colors: MapColors): Stroke {
  const { color, dashes } = LINES[kind]
  return { stroke: colors[color], strokeWidth: LINE_WIDTHS[kind], strokeDasharray: dashes }
}

export function areaInk(kind: AreaKind, colors: MapColors): Stroke & { fill: string } {
  return { ...colors.areas[kind], strokeWidth: 1.25 }
}
