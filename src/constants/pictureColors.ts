import { palettes, type Scheme } from './theme'

/** Things that look the same by day and by night. */
const objects = {
  ink: palettes.light.text,
  white: palettes.light.card,
  steel: '#D5DEDA',
  brass: '#F6BC26',
  cupBlue: '#1F62C4',
  crust: '#DE9F55',
  tanSkin: '#C4825A',
  deepSkin: '#96603F',
}

const light = {
  ...objects,
  brick: '#F0CDB9',
  limestone: '#F6E8C8',
  copper: '#B5E0D0',
  window: '#FFFFFFB8',
  trim: '#0E1F1A24',
  road: '#A9BBB4',
  earth: '#0B5A47',
  tunnel: '#08332A',
  cloth: '#16302A',
  table: '#F0DDB8',
}

export type PictureColors = typeof light

const dark: PictureColors = {
  ...objects,
  brick: '#40332E',
  limestone: '#38402F',
  copper: '#1F4F42',
  window: '#FFD97A38',
  trim: '#00000047',
  road: '#4A625A',
  earth: '#124538',
  tunnel: '#07191A',
  cloth: '#B9CBE6',
  table: '#4A4030',
}

export const picturePalettes: Record<Scheme, PictureColors> = { light, dark }
