import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import Eye from 'lucide-react-native/icons/eye'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Column, Icon, Row, Sheet, Text, Touchable } from '@/components/shared'
import { useSurface } from '@/components/shared/surfaces'
import { useTone } from '@/components/shared/Text'
import { radius, space } from '@/constants/theme'
import { scaleLimits } from '@/constants/typeScale'
import { hasFinished } from '@/domain/forecast'
import type { RunnerPlan } from '@/domain/plan'
import { isRaceDay } from '@/domain/time'
import { useSightingActions } from '@/hooks/useSightingActions'
import { useSightingSpot } from '@/hooks/useSightingSpot'
import { SpotChoices } from './SpotChoices'

// The bar does not scroll away, so it must leave room for the screen at any text size.
const BOUNDED = { maxFontSizeMultiplier: scaleLimits.title }

/** The sighting button for a screen's footer. It stands out only while the runner is out there. */
export function SightingBar({ plan }: { plan: RunnerPlan }): ReactNode {
  const { runner, progress, now } = plan
  const { sawThemAt } = useSightingActions(runner)
  const [spot, pickSpot] = useSightingSpot(plan)
  const [isChoosing, setChoosing] = useState(false)
  const isRunning =
    isRaceDay(runner.raceYear, now) && now >= progress.start && !hasFinished(progress)
  const { fill, tone } = useSurface(isRunning ? 'ink' : 'outline')
  const rule = useTone(tone)

  return (
    <Row align="stretch" style={[styles.bar, fill]}>
      <Touchable
        aria-label={`I saw them pass here, ${spot.name}`}
        onPress={() => sawThemAt(spot)}
        style={[styles.target, styles.main]}
      >
        <Icon icon={Eye} tone={tone} size={20} />
        <Column grow>
          <Text variant="button" tone={tone} {...BOUNDED}>
            I saw them pass here
          </Text>
          <Text variant="caption" tone={tone} {...BOUNDED}>
            {spot.name}
          </Text>
        </Column>
      </Touchable>
      <View style={[styles.rule, { backgroundColor: rule }]} />
      <Touchable aria-label="Change spot" onPress={() => setChoosing(true)} style={styles.target}>
        <Text variant="caption" tone={tone} {...BOUNDED}>
          Spot
        </Text>
        <Icon icon={ChevronsUpDown} tone={tone} size={15} />
      </Touchable>
      <Sheet open={isChoosing} title="Where are you watching?" onClose={() => setChoosing(false)}>
        <SpotChoices
          plan={plan}
          at={now}
          spotId={spot.id}
          onPick={(picked) => {
            pickSpot(picked)
            setChoosing(false)
          }}
        />
      </Sheet>
    </Row>
  )
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.md },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
  main: { flex: 1, gap: 10, minHeight: 54, paddingVertical: 6 },
  rule: { width: 1, marginVertical: space.md, opacity: 0.2 },
})
