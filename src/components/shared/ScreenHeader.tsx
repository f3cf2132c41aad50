import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space, TARGET_SIZE } from '@/constants/theme'
import { scaleLimits } from '@/constants/typeScale'
import { IconButton } from './IconButton'
import { Column, Row } from './Layout'
import { Text } from './Text'

interface ScreenHeaderProps {
  /** Text, or a part such as the wordmark. */
  title: ReactNode
  subtitle?: string
  /** The large title of a tab. */
  large?: boolean
  onBack?: () => void
  onClose?: () => void
  actions?: ReactNode
}

// The header does not scroll away, so it must leave room for the screen at any text size.
const BOUNDED = { numberOfLines: 2, maxFontSizeMultiplier: scaleLimits.title }

/** The top of a screen or a sheet: Back, a title, actions and Close. */
export function ScreenHeader({
  title,
  subtitle,
  large,
  onBack,
  onClose,
  actions,
}: ScreenHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={() => onBack()} />}
      <Column grow justify="center" style={styles.titles}>
        {typeof title === 'string' ? (
          <Text variant={large ? 'title' : 'heading'} role="heading" {...BOUNDED}>
            {title}
          </Text>
        ) : (
          title
        )}
        {!!subtitle && (
          <Text variant="caption" tone="quiet" {...BOUNDED}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
      {onClose && <IconButton icon={X} label="Close" onPress={() => onClose()} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  titles: { minHeight: TARGET_SIZE },
})
