import { createContext, useContext } from 'react'
import { Appearance, StyleSheet } from 'react-native'
import { palettes, type Colors, type Scheme } from '@/constants/theme'

/** The shell follows the system's appearance once, so that no text needs a listener of its own. */
export const SchemeContext = createContext<Scheme>('light')

export const schemeOf = (appearance: string | null | undefined): Scheme =>
  appearance === 'dark' ? 'dark' : 'light'

export function useScheme(): Scheme {
  return useContext(SchemeContext)
}

export function useColors(): Colors {
  return palettes[useScheme()]
}

/** Returns the hook that gives the current scheme's style sheet. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {}
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])))
  // A browser restyles the page for each new sheet, which must not wait for a tap.
  sheetFor(schemeOf(Appearance.getColorScheme()))
  return function useStyles() {
    return sheetFor(useScheme())
  }
}
