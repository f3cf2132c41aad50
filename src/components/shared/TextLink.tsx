import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '@/constants/theme'
import { Icon } from './Icon'
import { Text, type Tone } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface TextLinkProps extends Omit<TouchableProps, 'children'> {
  label: string
  /** A quiet link is underlined, since its color does not say that it can be tapped. */
  tone?: Tone
  icon?: LucideIcon
  /** Takes only a line's height in the layout, and keeps its full target. */
  tight?: boolean
}

/** A lesser action, as words alone. */
export function TextLink({
  label,
  tone = 'accent',
  icon,
  tight,
  style,
  ...rest
}: TextLinkProps): ReactNode {
  const isQuiet = tone === 'quiet'
  return (
    <Touchable style={[styles.link, tight && styles.tight, style]} {...rest}>
      {icon && <Icon icon={icon} tone={tone} size={15} />}
      <Text
        variant={isQuiet ? 'caption' : 'control'}
        tone={tone}
        style={isQuiet && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  tight: { marginVertical: -space.md, paddingVertical: space.md },
  underlined: { textDecorationLine: 'underline' },
})
