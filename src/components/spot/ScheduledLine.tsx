import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column, LineBadge, Row, Text } from '@/components/shared'
import { space } from '@/constants/theme'
import type { LineService } from '@/data/subwayTables'
import { formatList, formatMinutes } from '@/domain/format'

interface ScheduledLineProps {
  route: string
  directions: readonly LineService[]
}

/** Where one line goes and how often, by the bundled timetable. */
export function ScheduledLine({ route, directions }: ScheduledLineProps): ReactNode {
  return (
    <Row accessible gap="md" align="start">
      <LineBadge line={route} />
      <Column grow gap="xs">
        {directions.map(({ direction, destinations, everyMinutes }) => (
          <Row key={direction} align="start" wrap>
            <Text variant="control" style={styles.destinations}>
              {formatList(destinations, 'or')}
            </Text>
            <Text variant="caption" tone="quiet">
              every {formatMinutes(everyMinutes)}
            </Text>
          </Row>
        ))}
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  destinations: { flexGrow: 1, flexBasis: '55%', paddingRight: space.sm },
})
