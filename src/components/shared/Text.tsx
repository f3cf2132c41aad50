import type { ReactNode } from 'react'
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import type { Colors } from '@/constants/theme'
import { scaleLimits, typeScale, type TextVariant } from '@/constants/typeScale'
import { themedStyles, useColors } from '@/hooks/useColors'
import { mapValues } from '@/utils/lists'

const TONES = {
  text: 'text',
  quiet: 'quiet',
  accent: 'accentText',
  warning: 'warning',
  danger: 'danger',
  onAccent: 'onAccent',
  onText: 'onText',
  onGlass: 'onGlass',
  accentOnGlass: 'accentOnGlass',
} satisfies Record<string, keyof Colors>

/** The colors that text and icons may take. */
export type Tone = keyof typeof TONES

export function useTone(tone: Tone): string {
  return useColors()[TONES[tone]]
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  tone?: Tone
  align?: keyof typeof alignments
}

/** All of the app's text. Pass `role="heading"` where it heads a section. */
export function Text({ variant = 'body', tone, align, style, ...rest }: TextProps): ReactNode {
  const ink = useInks()[tone ?? (variant === 'label' ? 'quiet' : 'text')]
  return (
    <NativeText
      maxFontSizeMultiplier={scaleLimits[variant]}
      style={[styles.text, variants[variant], ink, align && alignments[align], style]}
      {...rest}
    />
  )
}

const useInks = themedStyles((colors) => mapValues(TONES, (name) => ({ color: colors[name] })))
const variants = StyleSheet.create(typeScale)
const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
})
// In a row, text wraps only if it may shrink.
const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0 } })
