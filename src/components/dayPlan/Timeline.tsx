import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Card, NumberDot } from '@/components/shared'
import { space } from '@/constants/theme'
import type { Chance } from '@/domain/dayPlan/day'
import type { PlannedStop } from '@/domain/dayPlan/itinerary'
import { themedStyles } from '@/hooks/useColors'
import { RideEntry } from './RideEntry'
import { StopEntry } from './StopEntry'

interface TimelineProps {
  stops: readonly PlannedStop[]
  onOpen: (chance: Chance) => void
}

/** Each ride and each stop, strung on one line like a route map. */
export function Timeline({ stops, onOpen }: TimelineProps): ReactNode {
  const styles = useStyles()
  return (
    <Card role="list" aria-label="Stops and rides">
      {stops.map((stop, index) => {
        const isLast = index === stops.length - 1
        return (
          <View role="listitem" key={`${index}:${stop.spot.id}`}>
            <View style={styles.entry}>
              <View style={styles.rail}>
                <View style={[styles.stub, index > 0 && styles.drawn]} />
                <View style={styles.departure} />
                <View style={[styles.line, styles.drawn]} />
              </View>
              <View style={[styles.body, styles.spaced]}>
                <RideEntry stop={stop} isFirst={index === 0} />
              </View>
            </View>
            <View style={styles.entry}>
              <View style={styles.rail}>
                <NumberDot number={stop.spot.order} variant="ink" />
                {!isLast && <View style={[styles.line, styles.drawn]} />}
              </View>
              <View style={[styles.body, !isLast && styles.spaced]}>
                <StopEntry stop={stop} onOpen={onOpen} />
              </View>
            </View>
          </View>
        )
      })}
    </Card>
  )
}

const useStyles = themedStyles((colors) => ({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { width: 28, alignItems: 'center' },
  stub: { width: 2, height: 4 },
  line: { width: 2, flexGrow: 1 },
  drawn: { backgroundColor: colors.border },
  departure: { width: 12, height: 12, borderRadius: 6, borderWidth: 3, borderColor: colors.accent },
  body: { flex: 1, gap: space.xs },
  spaced: { paddingBottom: space.lg },
}))
