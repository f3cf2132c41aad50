import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column, Text, Well } from '@/components/shared'
import { space } from '@/constants/theme'
import { useIsCramped } from '@/hooks/useTextRoom'

interface FigureTableProps {
  title: string
  rows: readonly { name: string; figure: string }[]
}

/** A short list of names, each with its time or distance. */
export function FigureTable({ title, rows }: FigureTableProps): ReactNode {
  const isCramped = useIsCramped()
  return (
    <Well gap="sm">
      <Text variant="label">{title}</Text>
      {rows.map(({ name, figure }) => (
        <Column key={name} accessible style={!isCramped && styles.sideBySide}>
          <Column grow={!isCramped}>
            <Text variant="caption">{name}</Text>
          </Column>
          <Text variant="mono">{figure}</Text>
        </Column>
      ))}
    </Well>
  )
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
})
