import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from '@/components/shared'
import { space } from '@/constants/theme'

/** Quiet words at the foot of a grouped card. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" tone="quiet" style={styles.note}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({ note: { paddingVertical: space.md } })
