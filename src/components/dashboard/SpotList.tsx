import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Column, Row, Text, TextLink } from '@/components/shared'
import { space } from '@/constants/theme'
import type { Spot } from '@/domain/atlas'
import { formatCount } from '@/domain/format'
import type { RunnerPlan } from '@/domain/plan'
import type { Sighting } from '@/domain/records'
import { useContentStyle } from '@/hooks/useContentStyle'
import { useFormat } from '@/hooks/useFormat'
import { useStopActions } from '@/hooks/useStopActions'
import { passingWords, spectatorWords, targetIdOf } from './planWords'
import { SpotRow } from './SpotRow'

/** The least window width, at the normal text size, with room for a state beside a name. */
const ROOMY_WIDTH = 360
/** Far enough to hold every row, so that a screen reader or a keyboard reaches them all. */
const DRAW_DISTANCE = 2000
/** Holding the rows still would push a hero card that grows off the top of the screen. */
const FOLLOW_THE_TOP = { disabled: true }

interface SpotListProps {
  plan: RunnerPlan
  onOpen: (spot: Spot) => void
  onEdit: (sighting: Sighting) => void
  /** The cards that scroll above the spots. */
  children: ReactNode
}

export function SpotList({ plan, onOpen, onEdit, children }: SpotListProps): ReactNode {
  const format = useFormat()
  const { width, fontScale } = useWindowDimensions()
  return (
    <FlashList
      data={plan.spots}
      keyExtractor={({ spot }) => spot.id}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      contentContainerStyle={useContentStyle()}
      ListHeaderComponent={
        <Column gap="md">
          {children}
          <ListHeading plan={plan} />
        </Column>
      }
      renderItem={({ item, index }) => (
        <SpotRow
          runnerId={plan.runner.id}
          spot={item.spot}
          state={item.state}
          sighting={item.sighting}
          chosen={item.chosen}
          missed={item.missed}
          mayBeLate={item.mayBeLate}
          passing={passingWords(item, plan.progress, format)}
          note={spectatorWords(item, format)}
          isTarget={item.spot.id === targetIdOf(plan)}
          isLast={index === plan.spots.length - 1}
          stacked={width / fontScale < ROOMY_WIDTH}
          onOpen={onOpen}
          onEdit={onEdit}
        />
      )}
    />
  )
}

function ListHeading({ plan: { spots, runner, hero } }: { plan: RunnerPlan }): ReactNode {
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
