import type { BibColor } from '@/domain/records'

const light = {
  page: '#F1EEE6',
  card: '#FFFFFF',
  well: '#F7F4EC',
  border: '#DEDACA',
  text: '#0E1F1A',
  quiet: '#566761',
  /** Text on a fill of the `text` color. */
  onText: '#FFFFFF',
  accent: '#00B98E',
  onAccent: '#062019',
  accentText: '#006E55',
  accentTint: '#E0F6F0',
  warning: '#8A5200',
  warningTint: '#FBEFD6',
  danger: '#B3245A',
  dangerTint: '#FBE7EE',
  /** Dims the screen behind a sheet or a dialog. */
  scrim: '#0B171480',
  /** The dark pill of the tab bar and the toast, with its text and its accent. */
  glass: '#1B2B26F7',
  solidGlass: '#1B2B26',
  glassBorder: '#1B2B26',
  onGlass: '#EAEFEC',
  accentOnGlass: '#3DDFB1',
}

export type Colors = typeof light
export type Scheme = 'light' | 'dark'

const dark: Colors = {
  page: '#0B1714',
  card: '#152521',
  well: '#1B2D28',
  border: '#2A3F38',
  text: '#EAEFEC',
  quiet: '#93A39C',
  onText: '#0B1714',
  accent: '#3DDFB1',
  onAccent: '#062019',
  accentText: '#3DDFB1',
  accentTint: '#193A31',
  warning: '#F2B84B',
  warningTint: '#33301C',
  danger: '#FF6B5A',
  dangerTint: '#35211E',
  scrim: '#000000A6',
  glass: '#223731F7',
  solidGlass: '#223731',
  glassBorder: '#355047',
  onGlass: '#EAEFEC',
  accentOnGlass: '#3DDFB1',
}

export const palettes: Record<Scheme, Colors> = { light, dark }

export const bibSwatches: Record<BibColor, string> = {
  blue: '#5B9BF0',
  orange: '#F2994A',
  pink: '#F283B6',
}

export const fonts = {
  regular: 'Sora_400Regular',
  medium: 'Sora_500Medium',
  semibold: 'Sora_600SemiBold',
  bold: 'Sora_700Bold',
  mono: 'JetBrainsMono_500Medium',
} as const

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export type Space = keyof typeof space
export const radius = { sm: 10, md: 12, lg: 16, pill: 999 } as const

/** The least height and width of anything that can be tapped. */
export const TARGET_SIZE = 44
export const MAX_CONTENT_WIDTH = 640
/** From this window width the tabs are a sidebar. */
export const SIDEBAR_BREAKPOINT = 768
/** Only what floats over the page casts a shadow. */
export const FLOATING_SHADOW = '0 6px 24px #0B171433'
