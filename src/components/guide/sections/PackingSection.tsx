import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card, Column, IconTile, Row, Text, type Surface } from '@/components/shared'
import { space } from '@/constants/theme'
import { BANNED, TO_BRING, type PackingList } from '@/data/guide/packing'
import { useTextRoom } from '@/hooks/useTextRoom'
import { clamp } from '@/utils/numbers'
import { SYMBOLS } from '../symbols'
import { Topic } from '../Topic'

/** The room that a column needs for its longest word, with its share of the margins. */
const COLUMN_ROOM = 96
const COLUMNS = { min: 1, max: 3 }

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
  const columns = clamp(Math.floor(useTextRoom() / COLUMN_ROOM), COLUMNS)
  const width = `${Math.floor(100 / columns)}%` as const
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
            style={[columns === 1 ? styles.listed : styles.item, { width }]}
          >
            <IconTile icon={SYMBOLS[symbol]} variant={variant} size={44} />
            <Text variant="caption" align={columns === 1 ? 'left' : 'center'}>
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
  listed: { flexDirection: 'row', gap: space.md },
  item: { paddingHorizontal: space.xs },
})
