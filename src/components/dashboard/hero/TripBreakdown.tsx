import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Column, LineBadge, Row, Text, TextLink } from '@/components/shared'
import { radius, space, type Colors } from '@/constants/theme'
import { atlas } from '@/data/atlas'
import { breakdownOf, type TripPart, type TripPartKind } from '@/domain/breakdown'
import { legsOf } from '@/domain/directions/steps'
import { formatMinutes } from '@/domain/format'
import type { Move } from '@/domain/journey'
import { minutesUntil, roundMinute } from '@/domain/time'
import { themedStyles } from '@/hooks/useColors'
import { useFormat } from '@/hooks/useFormat'
import { mapValues } from '@/utils/lists'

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
  const { clockParts } = useFormat()
  const [inFull, setInFull] = useState(startInFull)
  const parts = breakdownOf(move)
  const lines = legsOf(atlas, move).flatMap(({ routes }) => routes.slice(0, 1))
  const { leaveBy } = move.journey
  const opens = roundMinute(move.passing.earliest)
  const total = formatMinutes(minutesUntil(opens, leaveBy))

  return (
    <Column gap="sm">
      <View aria-hidden style={styles.bar}>
        {parts.map((part) => (
          <Segment key={part.kind} {...part} />
        ))}
      </View>
      <View role="list" aria-label="The trip in minutes" style={!inFull && styles.brief}>
        {parts.map((part) => (
          <PartWords
            key={part.kind}
            {...part}
            inFull={inFull}
            lines={part.kind === 'ride' ? lines : undefined}
          />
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

/** Keeps what follows in place until the breakdown comes. Most take two lines of parts. */
export function RoomForBreakdown(): ReactNode {
  return <View style={styles.room} />
}

function Segment({ kind, minutes }: TripPart): ReactNode {
  return <View style={[styles.mark, useFills()[kind], { flexGrow: minutes }]} />
}

interface PartWordsProps extends TripPart {
  inFull: boolean
  lines: string[] | undefined
}

function PartWords({ kind, minutes, inFull, lines }: PartWordsProps): ReactNode {
  const { brief, full } = PARTS[kind]
  return (
    <View accessible role="listitem" style={[styles.part, inFull && styles.line]}>
      <View style={[styles.mark, useFills()[kind]]} />
      <Text variant="caption" tone="quiet">
        {inFull ? full : `${brief} ${minutes}`}
      </Text>
      {lines?.map((line, leg) => (
        <LineBadge key={leg} line={line} />
      ))}
      {inFull && (
        <Text variant="control" style={styles.minutes}>
          {minutes} min
        </Text>
      )}
    </View>
  )
}

const useFills = themedStyles((colors) =>
  mapValues(PARTS, ({ color }) => ({ backgroundColor: colors[color] })),
)

const styles = StyleSheet.create({
  room: { height: 90 },
  bar: { flexDirection: 'row', gap: 3 },
  mark: { width: 6, height: 6, borderRadius: radius.pill },
  brief: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  part: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 24 },
  line: { gap: space.sm },
  minutes: { marginLeft: 'auto', flexShrink: 0 },
  toggle: { justifyContent: 'flex-end' },
})
