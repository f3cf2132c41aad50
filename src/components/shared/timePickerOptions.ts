import { clockTimeOf } from '@/domain/time'
import type { TimeInputProps } from './types'

interface TimePickerOptions {
  mode: 'time'
  timeZoneName: string
  value: Date
  onValueChange: (event: unknown, date: Date) => void
}

/** Sets either phone's picker to New York time, whatever the phone's own zone. */
export function timePickerOptions({ value, onPick }: TimeInputProps): TimePickerOptions {
  return {
    mode: 'time',
    timeZoneName: 'America/New_York',
    value: new Date(value),
    onValueChange: (_event, date) => onPick(clockTimeOf(date.getTime())),
  }
}
