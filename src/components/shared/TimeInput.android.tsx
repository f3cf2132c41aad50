import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { useFormat } from '@/hooks/useFormat'
import { Button } from './Button'
import { timePickerOptions } from './timePickerOptions'
import type { TimeInputProps } from './types'

/** Android: a button that opens the system's clock dialog. */
export function TimeInput(props: TimeInputProps): ReactNode {
  const display = useFormat().clock(props.value)
  return (
    <Button
      variant="outline"
      label={display}
      aria-label={`${props.label}, ${display}`}
      trailingIcon={Clock}
      onPress={() => DateTimePickerAndroid.open(timePickerOptions(props))}
    />
  )
}
