import { Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Divider, IconTile, ListRow } from '@/components/shared'
import { space } from '@/constants/theme'
import type { Fact } from '@/data/guide/types'
import { SYMBOLS } from './symbols'

interface FactCardProps {
  /** Runs across the top of the card, from edge to edge. */
  picture?: ReactNode
  facts: readonly Fact[]
  footer?: ReactNode
}

export function FactCard({ picture, facts, footer }: FactCardProps): ReactNode {
  return (
    <Card flush>
      {picture}
      {!!picture && <Divider />}
      <View style={styles.facts}>
        {facts.map((fact, index) => (
          <Fragment key={fact.title}>
            {index > 0 && <Divider />}
            <FactRow {...fact} />
          </Fragment>
        ))}
      </View>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  )
}

export function FactRow({ symbol, title, text, keepAway }: Fact): ReactNode {
  return (
    <ListRow
      accessible
      title={title}
      subtitle={text}
      leading={<IconTile icon={SYMBOLS[symbol]} variant={keepAway ? 'danger' : 'tint'} />}
    />
  )
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: space.lg, paddingVertical: 2 },
  footer: { gap: space.md, padding: space.lg, paddingTop: 0 },
})
