import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Row, Text, TextLink } from '@/components/shared'
import { space } from '@/constants/theme'
import { formatCount } from '@/domain/format'
import type { RunnerPlan } from '@/domain/plan'
import { useStopActions } from '@/hooks/useStopActions'

export function ListHeading({ plan: { spots, runner, hero } }: { plan: RunnerPlan }): ReactNode {
  const { clearStops } = useStopActions()
  const stops = spots.filter(({ chosen }) => chosen).length
  const advice =
    stops > 0 ? (
      <TextLink
        tight
        label={`Clear ${formatCount(stops, 'stop')}`}
        onPress={() => clearStops(runner.id)}
      />
    ) : (
      <Text variant="caption" tone="quiet">
        Star a spot to make it a stop
      </Text>
    )
  return (
    <Row wrap justify="between" style={styles.heading}>
      <Text variant="label" role="heading">
        {formatCount(spots.length, 'spot')}
      </Text>
      {hero.kind !== 'finished' && advice}
    </Row>
  )
}

const styles = StyleSheet.create({ heading: { paddingTop: space.xs, paddingBottom: space.md } })
