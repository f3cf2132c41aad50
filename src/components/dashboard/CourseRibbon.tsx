import type { ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import { Row, Text } from '@/components/shared'
import { radius } from '@/constants/theme'
import { RACE_METERS } from '@/domain/pace'
import type { SpotPlan } from '@/domain/spotPlan'
import { themedStyles } from '@/hooks/useColors'

/** Each name stands under the middle of that borough's spots. */
const BOROUGHS = [
  { name: 'Bklyn', meters: 13_500 },
  { name: 'Qns', meters: 22_800 },
  { name: 'Man', meters: 28_200 },
  { name: 'Bx', meters: 32_500 },
]
const NAME_WIDTH = 60

const along = (meters: number): `${number}%` => `${(meters / RACE_METERS) * 100}%`

interface CourseRibbonProps {
  spots: readonly SpotPlan[]
  targetId: string | undefined
  runnerMeters: number
  startClock: string
}

/** The course as a line, with its spots and the runner on it. */
export function CourseRibbon({
  spots,
  targetId,
  runnerMeters,
  startClock,
}: CourseRibbonProps): ReactNode {
  const styles = useStyles()
  const behind = spots.filter(({ spot }) => spot.courseMeters <= runnerMeters).length
  return (
    <View
      accessible
      role="img"
      aria-label={`The course from the start at ${startClock}, with ${behind} of ${spots.length} spots behind the runner`}
    >
      <View style={styles.lane}>
        <View style={styles.track}>
          <View style={[styles.track, styles.run, { width: along(runnerMeters) }]} />
        </View>
        {spots.map(({ spot, state }) => (
          <View
            key={spot.id}
            style={[
              spot.id === targetId ? styles.target : styles.spot,
              state === 'seen' && styles.seen,
              { left: along(spot.courseMeters) },
            ]}
          />
        ))}
        <View style={[styles.halo, { left: along(runnerMeters) }]} />
        <View style={[styles.runner, { left: along(runnerMeters) }]} />
      </View>
      <Row justify="between">
        <Text variant="label" allowFontScaling={false}>
          {startClock}
        </Text>
        {BOROUGHS.map(({ name, meters }) => (
          <Text
            key={name}
            variant="label"
            allowFontScaling={false}
            style={[styles.name, { left: along(meters) }]}
          >
            {name}
          </Text>
        ))}
        <Text variant="label" allowFontScaling={false}>
          Finish
        </Text>
      </Row>
    </View>
  )
}

const dot = (size: number, backgroundColor: string): ViewStyle => ({
  position: 'absolute',
  width: size,
  height: size,
  marginLeft: -size / 2,
  borderRadius: radius.pill,
  backgroundColor,
})

const useStyles = themedStyles((colors) => ({
  lane: { height: 28, justifyContent: 'center', marginHorizontal: 6 },
  track: { height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  run: { backgroundColor: colors.accent },
  spot: { ...dot(8, colors.card), borderWidth: 1.25, borderColor: colors.quiet },
  seen: { backgroundColor: colors.text, borderColor: colors.text },
  target: dot(12, colors.text),
  halo: { ...dot(22, colors.accent), opacity: 0.3 },
  runner: { ...dot(16, colors.accent), borderWidth: 2, borderColor: colors.card },
  name: {
    position: 'absolute',
    width: NAME_WIDTH,
    marginLeft: -NAME_WIDTH / 2,
    textAlign: 'center',
  },
}))
