import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { Badge, NumberDot, Text, Touchable } from '@/components/shared'
import { STATE_BADGES } from '@/components/spot/stateBadges'
import { MOVES_WHOLE } from '@/constants/platform'
import { radius, space } from '@/constants/theme'
import type { Spot } from '@/domain/atlas'
import { themedStyles } from '@/hooks/useColors'
import { SpotAction, type SpotActionProps } from './SpotAction'

/** The most that the longest name can grow and stay whole on the narrowest phone. */
const NAME_SCALE_LIMIT = 1.7

interface SpotRowProps extends SpotActionProps {
  passing: string
  note: string | undefined
  mayBeLate: boolean
  isTarget: boolean
  isLast: boolean
  /** Puts the state under the name, where there is no room beside it. */
  stacked: boolean
  onOpen: (spot: Spot) => void
}

/** One spot. The rows draw a card between them, since a list cannot wrap its rows in one. */
export const SpotRow = memo(function SpotRow({
  passing,
  note,
  mayBeLate,
  isTarget,
  isLast,
  stacked,
  onOpen,
  ...action
}: SpotRowProps): ReactNode {
  const styles = useStyles()
  const { spot, state } = action
  const isFirst = spot.order === 1
  const isGone = state === 'passed' || state === 'too late'
  const lateness = mayBeLate && 'May be running late'
  const unseenDot = isTarget ? 'ink' : 'outline'
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      <View style={[styles.row, !isFirst && styles.divided]}>
        <Touchable
          aria-label={[spot.name, passing, lateness, STATE_BADGES[state].label, note]
            .filter(Boolean)
            .join(', ')}
          onPress={() => onOpen(spot)}
          style={styles.spot}
        >
          <NumberDot number={spot.order} variant={state === 'seen' ? 'check' : unseenDot} />
          <View style={[styles.body, !stacked && styles.row]}>
            <View style={!stacked && styles.words}>
              <Text
                variant="strong"
                tone={isGone ? 'quiet' : 'text'}
                maxFontSizeMultiplier={NAME_SCALE_LIMIT}
              >
                {spot.name}
              </Text>
              <Text variant="caption" tone="quiet">
                {passing}
              </Text>
              {lateness && (
                <Text variant="caption" tone="warning">
                  {lateness}
                </Text>
              )}
            </View>
            <View style={stacked ? styles.stateUnder : styles.stateBeside}>
              <Badge {...STATE_BADGES[state]} />
              {!!note && (
                <Text variant="caption" tone="quiet">
                  {note}
                </Text>
              )}
            </View>
          </View>
        </Touchable>
        <View style={styles.action}>
          <SpotAction {...action} />
        </View>
      </View>
    </View>
  )
})

const useStyles = themedStyles((colors) => ({
  slice: {
    ...MOVES_WHOLE,
    paddingLeft: space.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  spot: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 7,
    // Keeps the focus ring clear of the next row, which would cover it.
    marginVertical: space.xs,
  },
  body: { flex: 1, gap: space.xs },
  words: { flex: 1 },
  stateBeside: { alignItems: 'flex-end', gap: 1 },
  stateUnder: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  action: { minWidth: 50, alignItems: 'center', paddingHorizontal: 3 },
}))
