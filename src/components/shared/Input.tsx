import { useBottomSheetInternal } from '@gorhom/bottom-sheet'
import type { ReactNode } from 'react'
import { TextInput } from 'react-native'
import { fonts, radius, space, TARGET_SIZE } from '@/constants/theme'
import { scaleLimits, typeScale } from '@/constants/typeScale'
import { themedStyles, useColors, useScheme } from '@/hooks/useColors'
import { SheetInput } from './SheetInput'
import type { InputComponent, InputProps } from './types'

export interface StyledInputProps extends InputProps {
  /** Boxed, large and underlined, or a bare centered figure. */
  variant?: 'boxed' | 'large' | 'hero'
  invalid?: boolean
}

const SCALE_LIMITS = { boxed: undefined, large: scaleLimits.title, hero: scaleLimits.hero }

/** A text input without a visible label, so give it an `aria-label`. It works inside a Sheet. */
export function Input({ variant = 'boxed', invalid, style, ...rest }: StyledInputProps): ReactNode {
  const styles = useStyles()
  const colors = useColors()
  const scheme = useScheme()
  const isInSheet = useBottomSheetInternal(true) !== null
  const Control: InputComponent = isInSheet ? SheetInput : TextInput
  return (
    <Control
      aria-invalid={invalid}
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accentText}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={SCALE_LIMITS[variant]}
      style={[styles.input, styles[variant], invalid && styles.invalid, style]}
      {...rest}
    />
  )
}

// A line height pushes an iOS input's text off center, and the large caret already shows focus.
const UNBOXED = {
  lineHeight: undefined,
  paddingHorizontal: 0,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: TARGET_SIZE,
    minWidth: 0,
    color: colors.text,
    outlineColor: colors.accentText,
  },
  boxed: {
    fontFamily: fonts.medium,
    // Safari zooms the page to any smaller input.
    fontSize: 16,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  large: {
    ...typeScale.title,
    ...UNBOXED,
    paddingTop: 0,
    paddingBottom: space.sm,
    borderBottomWidth: 2,
    borderColor: colors.text,
  },
  hero: { ...typeScale.hero, ...UNBOXED, flex: 1, paddingVertical: 0, textAlign: 'center' },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}))
