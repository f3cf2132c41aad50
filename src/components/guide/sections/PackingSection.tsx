import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Card, Column, IconTile, Row, Text, type Surface } from '@/components/shared'
import { space } from '@/constants/theme'
import { BANNED, TO_BRING, type PackingList } from '@/data/guide/packing'
import { SYMBOLS } from '../symbols'
import { Topic } from '../Topic'

/** Beyond this text size, a word no longer fits a third of a phone's card. */
const THREE_COLUMN_SCALE = 1.2

export function PackingSection(): ReactNode {
  return (
    <>
      <Topic title="What to bring">
        <ItemGrid {...TO_BRING} variant="tint" />
      </Topic>
      <Topic title="What's banned">
        <ItemGrid {...BANNED} variant="danger" />
      </Topic>
    </>
  )
}

function ItemGrid({ note, items, variant }: PackingList & { variant: Surface }): ReactNode {
  const width = useWindowDimensions().fontScale > THREE_COLUMN_SCALE ? '50%' : '33.3%'
  return (
    <Card gap="lg">
      <Text variant="caption" tone="quiet">
        {note}
      </Text>
      <Row role="list" wrap align="start" style={styles.grid}>
        {items.map(({ symbol, title }) => (
          <Column
            key={title}
            role="listitem"
            align="center"
            gap="xs"
            style={[styles.item, { width }]}
          >
            <IconTile icon={SYMBOLS[symbol]} variant={variant} size={44} />
            <Text variant="caption" align="center">
              {title}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  grid: { rowGap: space.md },
  item: { paddingHorizontal: space.xs },
})
