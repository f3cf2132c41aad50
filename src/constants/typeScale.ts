import type { TextStyle } from 'react-native'
import { fonts } from './theme'

export const typeScale = {
  hero: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 64, letterSpacing: -2.6 },
  display: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 46, letterSpacing: -1.7 },
  figure: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -1.1 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 33, letterSpacing: -0.8 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.4 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.25 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.25 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21, letterSpacing: -0.1 },
  control: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18, letterSpacing: -0.15 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.15 },
  small: { fontFamily: fonts.semibold, fontSize: 11.5, lineHeight: 16, letterSpacing: -0.1 },
  mono: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typeScale

/** How far the phone's text size may enlarge type that is already large. */
export const scaleLimits: Partial<Record<TextVariant, number>> = {
  hero: 1.15,
  display: 1.2,
  figure: 1.5,
  title: 1.5,
}
