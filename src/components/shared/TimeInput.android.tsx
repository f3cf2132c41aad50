import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { Button } from './Button'
import { timePickerOptions } from './timePickerOptions'
import type { TimeInputProps } from './types'

/** Android: a button that opens the system's clock dialog. */
export function TimeInput(props: TimeInputProps): ReactNode {
  const { label, display, is24Hour } = props
  return (
    <Button
      variant="outline"
      label={display}
      aria-label={`${label}, ${display}`}
      trailingIcon={Clock}
      onPress={() => DateTimePickerAndroid.open({ ...timePickerOptions(props), is24Hour })}
    />
  )
}
