import { palettes, type Scheme } from './theme'

/** A fill, and a text color with a contrast of at least 4.5 on it. */
export interface Swatch {
  fill: string
  text: string
}

const deep = (fill: string): Swatch => ({ fill, text: palettes.light.onText })
const bright = (fill: string): Swatch => ({ fill, text: palettes.light.text })

const RUNNER_FILLS: Record<Scheme, string[]> = {
  light: [palettes.light.text, '#7444B8', '#1F62C4', '#B4480F', '#A82A78', '#0B6E80'],
  dark: [palettes.dark.text, '#BFA0F2', '#86B6F7', '#F7A772', '#F29ACD', '#74D0E0'],
}

/** The color of the runner at that place in the list. The colors repeat. */
export function runnerSwatch(index: number, scheme: Scheme): Swatch {
  const fills = RUNNER_FILLS[scheme]
  const { text, onText } = palettes[scheme]
  return { fill: fills[index % fills.length] ?? text, text: onText }
}

const TRUNKS: [lines: string[], Swatch][] = [
  [['1', '2', '3'], deep('#D12B2B')],
  [['4', '5', '6'], deep('#00843D')],
  [['7'], deep('#9A38A1')],
  [['A', 'C', 'E'], deep('#1560C8')],
  [['B', 'D', 'F', 'M'], bright('#F5802E')],
  [['G'], bright('#7DBE4A')],
  [['J', 'Z'], deep('#8E5C33')],
  [['N', 'Q', 'R', 'W'], bright('#F6BC26')],
  [['SIR'], deep('#2A55A5')],
]

/** The L and the shuttles. */
const GRAY_LINE = deep('#686E75')

export function lineSwatch(line: string): Swatch {
  return TRUNKS.find(([lines]) => lines.includes(line))?.[1] ?? GRAY_LINE
}
