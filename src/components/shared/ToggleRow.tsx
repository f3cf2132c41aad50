import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { radius } from '@/constants/theme'
import { themedStyles } from '@/hooks/useColors'
import { Icon } from './Icon'
import { ListRow, type ListRowProps } from './ListRow'

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  value: boolean
  onChange: (value: boolean) => void
}

/** An on-or-off setting. The whole row is the switch, so a cold thumb cannot miss it. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps): ReactNode {
  const styles = useStyles()
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb}>{value && <Icon icon={Check} tone="accent" size={14} />}</View>
        </View>
      }
    />
  )
}

const useStyles = themedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.quiet },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}))
