import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Column, LineBadge, Row, Text, TextLink } from '@/components/shared'
import { radius, space, type Colors } from '@/constants/theme'
import { atlas } from '@/data/atlas'
import { breakdownOf, type TripPartKind } from '@/domain/breakdown'
import { legsOf } from '@/domain/directions/steps'
import { formatMinutes } from '@/domain/format'
import type { Move } from '@/domain/journey'
import { minutesUntil, roundMinute } from '@/domain/time'
import { useColors } from '@/hooks/useColors'
import { useFormat } from '@/hooks/useFormat'

const PARTS: Record<TripPartKind, { brief: string; full: string; color: keyof Colors }> = {
  'walk-to-station': { brief: 'Walk', full: 'Walk to the station', color: 'quiet' },
  wait: { brief: 'Train wait', full: 'Wait for Sunday trains', color: 'border' },
  ride: { brief: 'Ride', full: 'Ride', color: 'text' },
  'walk-to-spot': { brief: 'Walk', full: 'Walk to the spot', color: 'quiet' },
  screening: { brief: 'Security', full: 'Security screening', color: 'quiet' },
  'early-runner': { brief: 'Early runner', full: 'In case they run early', color: 'border' },
  buffer: { brief: 'Buffer', full: 'Safety buffer', color: 'accent' },
  rounding: { brief: 'Rounding', full: 'Rounding', color: 'accent' },
}

interface TripBreakdownProps {
  move: Move
  /** Opens with a line for each part. */
  startInFull: boolean
}

/** The minutes from the leave time to the start of the range, so that the sum can be checked. */
export function TripBreakdown({ move, startInFull }: TripBreakdownProps): ReactNode {
  const colors = useColors()
  const { clockParts } = useFormat()
  const [inFull, setInFull] = useState(startInFull)
  const parts = breakdownOf(move).map((part) => ({ ...part, ...PARTS[part.kind] }))
  const lines = legsOf(atlas, move).flatMap(({ routes }) => routes.slice(0, 1))
  const { leaveBy } = move.journey
  const opens = roundMinute(move.passing.earliest)
  const total = formatMinutes(minutesUntil(opens, leaveBy))

  return (
    <Column gap="sm">
      <View aria-hidden style={styles.bar}>
        {parts.map(({ kind, minutes, color }) => (
          <View
            key={kind}
            style={[styles.mark, { flexGrow: minutes, backgroundColor: colors[color] }]}
          />
        ))}
      </View>
      <View role="list" aria-label="The trip in minutes" style={!inFull && styles.brief}>
        {parts.map(({ kind, minutes, color, brief, full }) => (
          <View key={kind} accessible role="listitem" style={[styles.part, inFull && styles.line]}>
            <View style={[styles.mark, { backgroundColor: colors[color] }]} />
            <Text variant="caption" tone="quiet">
              {inFull ? full : `${brief} ${minutes}`}
            </Text>
            {kind === 'ride' && lines.map((line, leg) => <LineBadge key={leg} line={line} />)}
            {inFull && (
              <Text variant="control" style={styles.minutes}>
                {minutes} min
              </Text>
            )}
          </View>
        ))}
      </View>
      <Row justify="between" gap="sm">
        <Text variant="mono" tone="quiet">
          {`${clockParts(leaveBy).time} + ${total} = ${clockParts(opens).time}`}
        </Text>
        <TextLink
          tight
          label={inFull ? 'Less' : 'Details'}
          aria-expanded={inFull}
          onPress={() => setInFull(!inFull)}
          style={styles.toggle}
        />
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  mark: { width: 6, height: 6, borderRadius: radius.pill },
  brief: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  part: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 24 },
  line: { gap: space.sm },
  minutes: { marginLeft: 'auto', flexShrink: 0 },
  toggle: { justifyContent: 'flex-end' },
})
