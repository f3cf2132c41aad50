import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Stepper } from '@/components/shared'
import { radius } from '@/constants/theme'
import { LIMITS } from '@/domain/records'
import { themedStyles } from '@/hooks/useColors'
import { useSettings } from '@/hooks/useSettings'
import { ControlRow, type RowWords } from './ControlRow'

interface MinutesRowProps extends RowWords {
  setting: 'leadMinutes' | 'bufferMinutes'
}

/** A setting that is a number of minutes. */
export function MinutesRow({ setting, ...row }: MinutesRowProps): ReactNode {
  const styles = useStyles()
  const [settings, change] = useSettings()
  return (
    <ControlRow {...row}>
      <View style={styles.track}>
        <Stepper
          {...LIMITS[setting]}
          label={row.title.toLowerCase()}
          unit="min"
          value={settings[setting]}
          onChange={(minutes) => change({ [setting]: minutes })}
        />
      </View>
    </ControlRow>
  )
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: radius.md, backgroundColor: colors.well },
}))
