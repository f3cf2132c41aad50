import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'
import { palettes, type Colors, type Scheme } from '@/constants/theme'

/** The shell follows the system's appearance once, so that no text needs a listener of its own. */
export const SchemeContext = createContext<Scheme>('light')

export function useScheme(): Scheme {
  return useContext(SchemeContext)
}

export function useColors(): Colors {
  return palettes[useScheme()]
}

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  }
  return function useStyles() {
    return sheets[useScheme()]
  }
}
