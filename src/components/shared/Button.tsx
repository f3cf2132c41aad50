import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { radius, space } from '@/constants/theme'
import { Icon } from './Icon'
import { useSurface } from './surfaces'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  variant?: 'accent' | 'ink' | 'outline' | 'danger'
  icon?: LucideIcon
  trailingIcon?: LucideIcon
  compact?: boolean
  /** Shares the width of a row. */
  grow?: boolean
}

/** A labeled button. The label is centered unless something trails it. */
export function Button({
  label,
  variant = 'accent',
  icon,
  trailingIcon,
  compact,
  grow,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const { fill, tone } = useSurface(variant)
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !compact && styles.full, fill, grow && styles.grow, style]}
      {...rest}
    >
      {icon && <Icon icon={icon} tone={tone} />}
      <Text
        variant={compact ? 'control' : 'button'}
        tone={tone}
        style={trailingIcon ? styles.leading : styles.centered}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} tone={tone} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.sm,
  },
  full: { minHeight: 50, paddingHorizontal: 14 },
  grow: { flexGrow: 1, flexShrink: 1 },
  centered: { textAlign: 'center' },
  leading: { marginRight: 'auto' },
})
