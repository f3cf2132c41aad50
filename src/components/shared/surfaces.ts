import type { ViewStyle } from 'react-native'
import { themedStyles } from '@/hooks/useColors'
import type { Tone } from './Text'

const TONES = {
  accent: 'onAccent',
  tint: 'accent',
  ink: 'onText',
  outline: 'text',
  quiet: 'quiet',
  warning: 'warning',
  danger: 'danger',
} satisfies Record<string, Tone>

export type Surface = keyof typeof TONES

/** A fill for a control or a badge, with the tone that is legible on it. */
export function useSurface(surface: Surface): { fill: ViewStyle; tone: Tone } {
  return { fill: useFills()[surface], tone: TONES[surface] }
}

const filled = (backgroundColor: string, borderColor = backgroundColor): ViewStyle => ({
  backgroundColor,
  borderColor,
  borderWidth: 1,
})

const useFills = themedStyles((colors) => ({
  accent: filled(colors.accent),
  tint: filled(colors.accentTint),
  ink: filled(colors.text),
  outline: filled(colors.card, colors.border),
  quiet: filled(colors.well),
  warning: filled(colors.warningTint),
  danger: filled(colors.dangerTint),
}))
