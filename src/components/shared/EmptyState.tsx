import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '@/constants/theme'
import { Card } from './Card'
import { IconTile } from './IconTile'
import { Column } from './Layout'
import { Text } from './Text'

interface EmptyStateProps {
  title: string
  message: string
  icon?: LucideIcon
  /** A drawing across the top of the card. */
  picture?: ReactNode
  /** The buttons that lead on. */
  children?: ReactNode
}

/** A card that says why there is nothing here, and what to do next. */
export function EmptyState({
  title,
  message,
  icon,
  picture,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Card flush>
      {picture}
      <Column gap="sm" style={styles.body}>
        <Column gap="sm" align="center" style={styles.words}>
          {icon && <IconTile icon={icon} size={56} />}
          <Text variant="heading" role="heading" align="center">
            {title}
          </Text>
          <Text tone="quiet" align="center">
            {message}
          </Text>
        </Column>
        {children}
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({
  body: { padding: space.lg },
  words: { maxWidth: 300, alignSelf: 'center', padding: space.md },
})
