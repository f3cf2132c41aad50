import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column, Icon, Row, Text, Touchable, Well } from '@/components/shared'
import { space } from '@/constants/theme'
import type { Chance } from '@/domain/dayPlan/day'
import type { PlannedStop } from '@/domain/dayPlan/itinerary'
import { sidesAt } from '@/domain/dayPlan/words'
import { standingPlace } from '@/domain/directions/sideWords'
import { useFormat } from '@/hooks/useFormat'
import { RunnerAvatar } from './RunnerAvatar'

interface StopEntryProps {
  stop: PlannedStop
  onOpen: (chance: Chance) => void
}

export function StopEntry({ stop, onOpen }: StopEntryProps): ReactNode {
  const format = useFormat()
  const { spot, chances } = stop
  return (
    <>
      <Column accessible>
        <Text variant="heading">{spot.name}</Text>
        {[`${format.courseMark(spot.courseMeters)} · ${standingPlace(spot)}`, ...sidesAt(stop)].map(
          (line) => (
            <Text key={line} variant="caption" tone="quiet">
              {line}
            </Text>
          ),
        )}
      </Column>
      <Well style={styles.runners}>
        {chances.map((chance) => {
          const { runner } = chance
          const range = format.range(chance.passing)
          return (
            <Touchable
              key={runner.id}
              aria-label={`${runner.name} at ${spot.name}, ${range}`}
              onPress={() => onOpen(chance)}
              style={styles.runner}
            >
              <RunnerAvatar runner={runner} size={26} />
              <Row grow wrap justify="between" style={styles.words}>
                <Text variant="control" style={styles.name}>
                  {runner.name}
                </Text>
                <Text variant="control">{range}</Text>
              </Row>
              <Icon icon={ChevronRight} tone="quiet" size={16} />
            </Touchable>
          )
        })}
      </Well>
    </>
  )
}

const styles = StyleSheet.create({
  runners: { marginTop: space.xs, paddingVertical: 0, paddingHorizontal: 0 },
  runner: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  // On a narrow phone every range then drops under its name, and not only the long ones.
  name: { minWidth: 72 },
  words: { columnGap: space.sm },
})
