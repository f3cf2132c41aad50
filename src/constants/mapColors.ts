import type { AreaKind } from '@/domain/map/scene'
import { palettes, type Scheme } from './theme'

const light = {
  water: '#C9E0E4',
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
    runnersOnly: palettes.light.danger,
    reunion: '#1F62C4',
    freeViewing: '#C98400',
    grandstands: '#7444B8',
  } satisfies Record<AreaKind, string>,
}

export type MapColors = typeof light

const dark: MapColors = {
  water: '#0A1C26',
  land: '#1C2C28',
  park: '#1D402F',
  street: '#344A43',
  curb: '#15221F',
  path: '#2C523F',
  label: '#BAC7C1',
  course: palettes.dark.accent,
  onCourse: palettes.dark.onAccent,
  ink: palettes.dark.text,
  paper: palettes.dark.page,
  paperEdge: '#5A7068',
  areas: {
    runnersOnly: palettes.dark.danger,
    reunion: '#86B6F7',
    freeViewing: palettes.dark.warning,
    grandstands: '#BFA0F2',
  },
}

export const mapPalettes: Record<Scheme, MapColors> = { light, dark }
