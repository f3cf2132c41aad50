import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from './Icon'
import { useSurface } from './surfaces'
import { Touchable, type TouchableProps } from './Touchable'

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon
  /** The name that a screen reader speaks. */
  label: string
  variant?: 'outline' | 'ink'
}

/** A square button that shows only an icon. */
export function IconButton({
  icon,
  label,
  variant = 'outline',
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const { fill, tone } = useSurface(variant)
  return (
    <Touchable aria-label={label} style={[styles.button, fill, style]} {...rest}>
      <Icon icon={icon} tone={tone} size={20} />
    </Touchable>
  )
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } })
