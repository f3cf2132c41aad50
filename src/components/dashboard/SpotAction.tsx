import Star from 'lucide-react-native/icons/star'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, TextLink, Touchable } from '@/components/shared'
import type { Sighting } from '@/domain/records'
import type { SpotPlan } from '@/domain/spotPlan'
import { useColors } from '@/hooks/useColors'
import { useIsChosenStop, useStopActions } from '@/hooks/useStopActions'
import { useTripActions } from '@/hooks/useTripActions'

export interface SpotActionProps extends Pick<SpotPlan, 'spot' | 'state' | 'sighting' | 'missed'> {
  runnerId: string
  onEdit: (sighting: Sighting) => void
}

/** The one thing to change from a spot's row: its sighting, its miss, or whether it is a stop. */
export function SpotAction({
  runnerId,
  spot,
  state,
  sighting,
  missed,
  onEdit,
}: SpotActionProps): ReactNode {
  const colors = useColors()
  // The rest of the row follows the plan a frame late, but a tapped star must fill at once.
  const chosen = useIsChosenStop(runnerId, spot)
  const { chooseStop } = useStopActions()
  const { takeBackMiss } = useTripActions()
  if (sighting) {
    return (
      <TextLink
        label="Edit"
        aria-label={`Edit the sighting at ${spot.name}`}
        onPress={() => onEdit(sighting)}
        style={styles.centered}
      />
    )
  }
  if (missed) {
    return (
      <Touchable
        aria-label={`Take back the miss at ${spot.name}`}
        onPress={() => takeBackMiss(runnerId, spot)}
        style={styles.centered}
      >
        <Icon icon={Undo2} tone="accent" size={20} />
      </Touchable>
    )
  }
  if (state === 'passed' || (state === 'too late' && !chosen)) return null
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      aria-label={`Stop at ${spot.name}`}
      onPress={() => chooseStop(runnerId, spot, !chosen)}
      style={styles.centered}
    >
      <View aria-hidden>
        <Star
          size={20}
          color={chosen ? colors.accentText : colors.quiet}
          fill={chosen ? colors.accent : 'none'}
          strokeWidth={1.6}
        />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } })
