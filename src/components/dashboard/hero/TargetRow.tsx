import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column, Metric, Text, Touchable } from '@/components/shared'
import { space } from '@/constants/theme'
import type { Spot } from '@/domain/atlas'
import type { Move } from '@/domain/journey'
import { useFormat } from '@/hooks/useFormat'

/** A longer name would crowd out the spot's. */
const LONGEST_NAME = 10

const asOnSigns = (corner: string): string =>
  corner.replaceAll('Avenue', 'Ave').replaceAll('Street', 'St')

interface TargetRowProps {
  move: Move
  runnerName: string
  onOpen: (spot: Spot) => void
}

/** Where to go, and when the runner passes there. */
export function TargetRow({
  move: { spot, passing },
  runnerName,
  onOpen,
}: TargetRowProps): ReactNode {
  const format = useFormat()
  return (
    <Touchable
      aria-label={`Map and directions for ${spot.name}, ${spot.corner}`}
      onPress={() => onOpen(spot)}
      style={styles.row}
    >
      <Column style={styles.place}>
        <Text variant="heading">{spot.name}</Text>
        <Text variant="caption" tone="quiet">
          {asOnSigns(spot.corner)}
        </Text>
      </Column>
      <Metric
        label={runnerName.length > LONGEST_NAME ? 'They pass' : `${runnerName} passes`}
        value={format.range(passing)}
      />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: space.sm },
  place: { flexGrow: 1, flexBasis: 150 },
})
