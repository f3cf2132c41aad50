import type { ReactNode } from 'react'
import { Column, Row, Text, Well } from '@/components/shared'

interface FigureTableProps {
  title: string
  rows: readonly { name: string; figure: string }[]
}

/** A short list of names, each with its time or distance. */
export function FigureTable({ title, rows }: FigureTableProps): ReactNode {
  return (
    <Well gap="sm">
      <Text variant="label">{title}</Text>
      {rows.map(({ name, figure }) => (
        <Row key={name} accessible gap="md" align="baseline">
          <Column grow>
            <Text variant="caption">{name}</Text>
          </Column>
          <Text variant="mono">{figure}</Text>
        </Row>
      ))}
    </Well>
  )
}
