import DateTimePicker from '@react-native-community/datetimepicker'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { TARGET_SIZE } from '@/constants/theme'
import { useColors, useScheme } from '@/hooks/useColors'
import { timePickerOptions } from './timePickerOptions'
import type { TimeInputProps } from './types'

/** iOS: the compact picker, which opens its wheels in place. */
export function TimeInput(props: TimeInputProps): ReactNode {
  return (
    <DateTimePicker
      {...timePickerOptions(props)}
      display="compact"
      accessibilityLabel={props.label}
      accentColor={useColors().accentText}
      themeVariant={useScheme()}
      style={styles.picker}
    />
  )
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start', minHeight: TARGET_SIZE } })
