import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { Avatar, Column, Row, Text } from '@/components/shared'
import { radius, space } from '@/constants/theme'
import { CROWD_HOURS } from '@/data/guide/waves'
import { hourText } from '@/domain/guide/hourText'
import type { TimeSpan, WaveCrowd, WaveCrowds } from '@/domain/guide/waveCrowds'
import type { Instant } from '@/domain/time'
import { themedStyles } from '@/hooks/useColors'
import { useFormat } from '@/hooks/useFormat'

const SPANS = ['whole', 'middle'] as const
const LANE_HEIGHT = 42
const BAR_HEIGHT = 16
const LABEL_WIDTH = 48
/** More initials than this would pile up in one lane, so they become dots. */
const MOST_INITIALS = 3

const isPacked = ({ marks }: WaveCrowd): boolean => marks.length > MOST_INITIALS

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
          {crowds.map(({ wave, whole }) => (
            <View key={wave.id} style={styles.lane}>
              <Text variant="small" allowFontScaling={false}>
                {wave.label}
              </Text>
              <Text variant="label" allowFontScaling={false} style={styles.time}>
                {format.rangeParts(whole).time}
              </Text>
            </View>
          ))}
        </View>
        <View style={styles.plot}>
          {ticks.map((tick) => (
            <View key={tick} style={[styles.centered, at(tick)]}>
              <View style={styles.gridLine} />
              <Text variant="label" allowFontScaling={false} style={styles.time}>
                {hourText(format, tick)}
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
                  {isPacked(crowd) ? (
                    <View style={[styles.dot, styles.aboveBar]} />
                  ) : (
                    <>
                      <Avatar name={runner.name} index={index} size={20} />
                      <View style={styles.stem} />
                    </>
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
        {crowds.some(isPacked) && (
          <Row gap="sm">
            <View style={styles.dot} />
            <Text variant="caption">Your runners</Text>
          </Row>
        )}
      </Row>
      <Text variant="caption" tone="quiet">
        A rough guide, at an even pace and with the same finish times for every wave.
      </Text>
    </Column>
  )
}

const useStyles = themedStyles((colors) => ({
  plot: { flex: 1, marginRight: space.md, paddingBottom: space.xxl },
  lane: { height: LANE_HEIGHT, justifyContent: 'flex-end' },
  centered: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  gridLine: {
    flex: 1,
    marginVertical: space.xs,
    width: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
  time: { letterSpacing: -0.5 },
  bar: { position: 'absolute', height: BAR_HEIGHT },
  whole: {
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
    borderWidth: 1,
    borderColor: colors.accentText,
  },
  middle: { backgroundColor: colors.accent, borderWidth: 1, borderColor: colors.accentText },
  stem: { width: 2, height: BAR_HEIGHT + 3, backgroundColor: colors.text },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.text },
  aboveBar: { marginBottom: BAR_HEIGHT + 2 },
  legend: { columnGap: space.lg, rowGap: space.xs },
  swatch: { width: 20, height: 12 },
}))
