import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { SKIP_PRETEND_MOUSE } from '@/constants/platform'
import { radius, TARGET_SIZE } from '@/constants/theme'
import { themedStyles } from '@/hooks/useColors'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The base of everything tappable: a full-size target that shows a press and keyboard focus. */
export function Touchable({ style, disabled, ...rest }: TouchableProps): ReactNode {
  const styles = useStyles()
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPointerDown={SKIP_PRETEND_MOUSE}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  )
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: TARGET_SIZE,
    minWidth: TARGET_SIZE,
    borderRadius: radius.md,
    userSelect: 'none',
    // The browser gives the outline a width only while the keyboard has focused it.
    outlineColor: colors.accentText,
    outlineOffset: 2,
  },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
}))
