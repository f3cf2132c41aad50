import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { Avatar, Column, Row, Text } from '@/components/shared'
import { radius, space } from '@/constants/theme'
import { CROWD_HOURS } from '@/data/guide/waves'
import type { Instant } from '@/domain/time'
import type { TimeSpan, WaveCrowds } from '@/domain/waveCrowds'
import { themedStyles } from '@/hooks/useColors'
import { useFormat } from '@/hooks/useFormat'

const SPANS = ['whole', 'middle'] as const
const LANE_HEIGHT = 32
const LABEL_WIDTH = 48
/** More initials than this would pile up in one lane, so they become ticks. */
const MOST_INITIALS = 3

/** A bar for each wave on a time axis, with the user's runners on their wave's bar. */
export function CrowdChart({
  spotName,
  crowds,
  axis,
  ticks,
}: WaveCrowds & { spotName: string }): ReactNode {
  const styles = useStyles()
  const format = useFormat()
  const percent = (length: number): `${number}%` =>
    `${(100 * length) / (axis.latest - axis.earliest)}%`
  const at = (time: Instant): ViewStyle => ({ left: percent(time - axis.earliest) })
  const across = ({ earliest, latest }: TimeSpan): ViewStyle => ({
    ...at(earliest),
    width: percent(latest - earliest),
  })
  const spoken = crowds.map(({ wave, whole }) => `${wave.label}, ${format.range(whole)}.`)

  return (
    <Column gap="sm">
      <Row
        accessible
        role="img"
        aria-label={`Chart of the waves at ${spotName}. ${spoken.join(' ')}`}
        align="start"
        gap="sm"
      >
        <View>
          {crowds.map(({ wave }) => (
            <Text key={wave.id} variant="small" allowFontScaling={false} style={styles.wave}>
              {wave.label}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          {ticks.map((tick) => (
            <View key={tick} style={[styles.centered, at(tick)]}>
              <View style={styles.gridLine} />
              <Text variant="label" allowFontScaling={false} style={styles.hour}>
                {format.clock(tick).replace(':00 ', '')}
              </Text>
            </View>
          ))}
          {crowds.map((crowd) => (
            <View key={crowd.wave.id} style={styles.lane}>
              {SPANS.map((span) => (
                <View key={span} style={[styles.bar, styles[span], across(crowd[span])]} />
              ))}
              {crowd.marks.map(({ entrant: { runner, index }, at: time }) => (
                <View key={runner.id} style={[styles.centered, at(time)]}>
                  {crowd.marks.length > MOST_INITIALS ? (
                    <View style={styles.tick} />
                  ) : (
                    <Avatar name={runner.name} index={index} size={20} />
                  )}
                </View>
              ))}
            </View>
          ))}
        </View>
      </Row>
      <Row wrap style={styles.legend}>
        {SPANS.map((span) => (
          <Row key={span} gap="sm">
            <View style={[styles.swatch, styles[span]]} />
            <Text variant="caption">{CROWD_HOURS[span].join('–')} h finishers</Text>
          </Row>
        ))}
      </Row>
      <Text variant="caption" tone="quiet">
        A rough guide, at an even pace and with the same finish times for every wave.
      </Text>
    </Column>
  )
}

const useStyles = themedStyles((colors) => ({
  wave: { lineHeight: LANE_HEIGHT },
  plot: { flex: 1, marginRight: space.md, paddingBottom: space.xl },
  lane: { height: LANE_HEIGHT, justifyContent: 'center' },
  centered: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  gridLine: { flex: 1, width: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  hour: { marginTop: space.xs, letterSpacing: 0 },
  bar: { position: 'absolute', height: 24, borderRadius: space.xs },
  whole: { backgroundColor: colors.accentTint, borderWidth: 1, borderColor: colors.accentText },
  middle: { backgroundColor: colors.accent },
  tick: { width: 2, height: 14, borderRadius: radius.pill, backgroundColor: colors.text },
  legend: { columnGap: space.lg, rowGap: space.xs },
  swatch: { width: 16, height: 12, borderRadius: 3 },
}))
