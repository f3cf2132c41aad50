import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View, type AccessibilityProps } from 'react-native'
import { space } from '@/constants/theme'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface ListRowProps extends AccessibilityProps {
  title: string
  subtitle?: string
  tone?: 'text' | 'quiet' | 'danger'
  /** Shown on a tile. For anything else before the title, use `leading`. */
  icon?: LucideIcon
  leading?: ReactNode
  /** A row that can be pressed ends in a chevron unless this is given, or is null. */
  trailing?: ReactNode
  /** More content under the subtitle. */
  children?: ReactNode
  onPress?: () => void
}

/** A row of a list or a grouped card. Its parent gives the side padding. */
export function ListRow({
  title,
  subtitle,
  tone,
  icon,
  leading,
  onPress,
  trailing,
  children,
  ...rest
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <IconTile icon={icon} variant={tone === 'danger' ? 'danger' : 'tint'} /> : leading}
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" tone="quiet">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing === undefined && onPress ? <Icon icon={ChevronRight} tone="quiet" /> : trailing}
      </View>
    </>
  )
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...rest}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 11 },
  // What trails moves under the words rather than squeeze them to under half the row.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexBasis: '50%' },
})
