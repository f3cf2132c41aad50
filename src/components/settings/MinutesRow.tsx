import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Stepper } from '@/components/shared'
import { radius } from '@/constants/theme'
import { LIMITS } from '@/domain/records'
import { themedStyles } from '@/hooks/useColors'
import { useSetting } from '@/hooks/useSetting'
import { ControlRow, type RowWords } from './ControlRow'

interface MinutesRowProps extends RowWords {
  setting: 'leadMinutes' | 'bufferMinutes'
}

/** A setting that is a number of minutes. */
export function MinutesRow({ setting, ...row }: MinutesRowProps): ReactNode {
  const styles = useStyles()
  const [minutes, setMinutes] = useSetting(setting)
  return (
    <ControlRow {...row}>
      <View style={styles.track}>
        <Stepper
          {...LIMITS[setting]}
          label={row.title.toLowerCase()}
          unit="min"
          value={minutes}
          onChange={setMinutes}
        />
      </View>
    </ControlRow>
  )
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: radius.md, backgroundColor: colors.well },
}))
