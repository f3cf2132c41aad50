import type { AreaKind } from '@/domain/map/scene'
import { palettes, type Scheme } from './theme'

const light = {
  water: '#C3DDE3',
  land: '#EAE6DA',
  park: '#D0E3C4',
  street: '#FFFFFF',
  curb: '#DDD8C8',
  path: '#E9F2E1',
  label: '#4A5A54',
  course: palettes.light.accent,
  onCourse: palettes.light.onAccent,
  /** Pins, walks and strong callouts, with `paper` for what rings them or is written on them. */
  ink: palettes.light.text,
  paper: palettes.light.card,
  paperEdge: '#B9B5A5',
  areas: {
    runnersOnly: { stroke: palettes.light.danger, fill: '#FBD9E19E' },
    reunion: { stroke: '#1F62C4', fill: '#BBD6FAD9' },
    freeViewing: { stroke: '#A86E00', fill: '#FFDF8AE6' },
    grandstands: { stroke: '#7444B8', fill: '#CDB6F2E6' },
  } satisfies Record<AreaKind, { stroke: string; fill: string }>,
}

export type MapColors = typeof light

const dark: MapColors = {
  water: '#091922',
  land: '#22342F',
  park: '#214733',
  street: '#3A514A',
  curb: '#1B2A26',
  path: '#315A44',
  label: '#C5D1CB',
  course: palettes.dark.accent,
  onCourse: palettes.dark.onAccent,
  ink: palettes.dark.text,
  paper: palettes.dark.page,
  paperEdge: '#5A7068',
  areas: {
    runnersOnly: { stroke: palettes.dark.danger, fill: '#4D222B8C' },
    reunion: { stroke: '#86B6F7', fill: '#1F3F6BD9' },
    freeViewing: { stroke: palettes.dark.warning, fill: '#7A5A14E6' },
    grandstands: { stroke: '#BFA0F2', fill: '#5B3F91E6' },
  },
}

export const mapPalettes: Record<Scheme, MapColors> = { light, dark }
