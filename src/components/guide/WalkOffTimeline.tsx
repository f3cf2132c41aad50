import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Column, IconTile, Row, Text } from '@/components/shared'
import { space } from '@/constants/theme'
import { WALK_OFF } from '@/data/guide/finish'
import { themedStyles } from '@/hooks/useColors'
import { useFormat } from '@/hooks/useFormat'
import { SYMBOLS } from './symbols'

/** The steps from the finish line to the hug, joined by a line. */
export function WalkOffTimeline(): ReactNode {
  const styles = useStyles()
  const format = useFormat()
  return (
    <View role="list">
      {WALK_OFF.map(({ symbol, title, text, measure }, index) => {
        const isLast = index === WALK_OFF.length - 1
        return (
          <Row key={title} accessible role="listitem" gap="md" align="stretch">
            <Column align="center">
              <IconTile icon={SYMBOLS[symbol]} variant={isLast ? 'accent' : 'tint'} />
              {!isLast && <View style={styles.line} />}
            </Column>
            <Column grow style={!isLast && styles.spaced}>
              <Row wrap justify="between" style={styles.title}>
                <Text variant="strong">{title}</Text>
                <Text variant="mono" tone="accent">
                  {measure(format)}
                </Text>
              </Row>
              <Text variant="caption" tone="quiet">
                {text}
              </Text>
            </Column>
          </Row>
        )
      })}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  line: { flex: 1, width: 2, marginVertical: 3, borderRadius: 1, backgroundColor: colors.accent },
  spaced: { paddingBottom: space.lg },
  title: { columnGap: space.sm },
}))
