// Sizes in points, shared by the layout that makes room for things and the views that draw them.
import type { LineKind, PinKind, StreetKind } from './scene'

export const LINE_WIDTHS: Record<LineKind, number> = {
  course: 13,
  distantCourse: 4,
  oldCourse: 3,
  walk: 3.5,
  walkOff: 3,
}

export const PIN_RADII: Record<PinKind, number> = {
  approach: LINE_WIDTHS.course / 2,
  stand: 9,
  station: 6,
  spot: 4,
  numbered: 13,
  start: 6,
  finish: 9,
  gate: 5.5,
}

export const LABEL_FONT_SIZE = 11
export const CALLOUTS = {
  strong: { fontSize: 12, radius: 13, padding: 9 },
  plain: { fontSize: 11, radius: 12, padding: 8 },
  course: { fontSize: 11, radius: 10, padding: 7 },
} as const
export const BADGE = { size: 16, step: 18 } as const
export const COMPASS_RADIUS = 15

export const SIDEWALK_METERS = 3

const STREET_WIDTHS: Record<StreetKind, { meters: number; least: number }> = {
  path: { meters: 2.5, least: 1 },
  street: { meters: 13, least: 3.5 },
  avenue: { meters: 19, least: 6 },
}

export function streetWidth(kind: StreetKind, pointsPerMeter: number): number {
  const { meters, least } = STREET_WIDTHS[kind]
  return Math.max(meters * pointsPerMeter, least)
}

/** Letters of Sora SemiBold in groups, each with its widest advance in ems. */
const LETTER_WIDTHS: readonly [string, number][] = [
  [" ',.", 0.27],
  ['Iijl', 0.33],
  ['1frt', 0.43],
  ['2357ETFLacehknsuvxyz-', 0.65],
  ['0ACDHUKRV', 0.8],
  ['GNOQw', 0.9],
  ['MWm', 1.06],
]
const USUAL_LETTER_WIDTH = 0.71

/** A little over the true width, since SVG text cannot be measured before it is drawn. */
export function textWidth(text: string, fontSize: number): number {
  let ems = 0
  for (const letter of text) {
    ems += LETTER_WIDTHS.find(([group]) => group.includes(letter))?.[1] ?? USUAL_LETTER_WIDTH
  }
  return ems * fontSize
}
