import { useColorScheme } from 'react-native'
import { palettes, type Colors, type Scheme } from '@/constants/theme'

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light'
}

export function useColors(): Colors {
  return palettes[useScheme()]
}
