import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '@/constants/theme'
import { Text } from './Text'

/** The small uppercase heading above a card. */
export function SectionLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="label" role="heading" style={styles.label}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({ label: { marginTop: space.xs } })
