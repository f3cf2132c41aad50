// What a map shows, as plain data. The drawn map and the phone's own map both start from it.
import type { LatLng } from '../geo'

export type Path = readonly LatLng[]

/** How a scene fits a card of any width. */
export interface Framing {
  /** The compass bearing that points up. */
  upDeg: number
  /** These points are always in view, at least `margin` from the edges. */
  focus: Path
  margin: { x: number; y: number }
  /** The height on the narrowest card and on the widest. */
  heights: readonly [number, number]
}

export type AreaKind = 'runnersOnly' | 'reunion' | 'freeViewing' | 'grandstands'

export interface Area {
  kind: AreaKind
  outline: Path
}

/** `course` is wide enough to carry arrows; `distantCourse` is the same line seen from far off. */
export type LineKind = 'course' | 'distantCourse' | 'oldCourse' | 'walk' | 'walkOff'

export interface Line {
  kind: LineKind
  path: Path
}

export interface Arrow {
  at: LatLng
  bearingDeg: number
}

export interface Callout {
  text: string
  tone: 'strong' | 'plain' | 'course'
  /** Subway lines, shown as badges before the text. */
  routes?: readonly string[]
  /** Where it sits from its pin if there is room, clockwise from the top of the map. */
  sideDeg: number
}

/** An `approach` has no head: only its callout shows, where runners come into view. */
export type PinKind =
  'approach' | 'stand' | 'station' | 'spot' | 'numbered' | 'start' | 'finish' | 'gate'

export interface Pin {
  kind: PinKind
  at: LatLng
  text?: string
  callout?: Callout
  /** The compass bearing on which it steps aside when the course line would cover it. */
  asideDeg?: number
}

export interface PlaceName {
  text: string
  at: LatLng
}

export type LegendEntry = { text: string } & ({ line: LineKind } | { area: AreaKind })

export interface Scene {
  baseMapId: string
  /** The text equivalent. */
  description: string
  framing: Framing
  /** Areas and lines are in drawing order; pins are in order of importance. */
  areas: readonly Area[]
  lines: readonly Line[]
  arrows: readonly Arrow[]
  pins: readonly Pin[]
  places: readonly PlaceName[]
  /** The streets to name and near where. Without it, those along the walk are named. */
  streetNames?: readonly PlaceName[]
  legend?: readonly LegendEntry[]
  /** Small print, shown above the credit. */
  note?: string
}

export type StreetKind = 'path' | 'street' | 'avenue'

export interface Street {
  name: string | null
  kind: StreetKind
  paths: readonly Path[]
}

/** The ground under a scene. Rivers and the harbor are where there is no land. */
export interface BaseMap {
  land: readonly Path[]
  parks: readonly Path[]
  lakes: readonly Path[]
  streets: readonly Street[]
}
