import type { ReactNode } from 'react'
import { onRaceDay, type Instant } from '@/domain/time'
import { FieldFrame, type FieldText } from './FieldFrame'
import { TimeInput } from './TimeInput'
import type { TimeInputProps } from './types'

interface TimeFieldProps extends FieldText, Omit<TimeInputProps, 'onPick'> {
  raceYear: number
  onChange: (at: Instant) => void
}

/** Chooses a New York clock time on race day with the platform's own picker. */
export function TimeField({
  raceYear,
  onChange,
  optional,
  hint,
  error,
  ...input
}: TimeFieldProps): ReactNode {
  return (
    <FieldFrame label={input.label} optional={optional} hint={hint} error={error}>
      <TimeInput {...input} onPick={(time) => onChange(onRaceDay(raceYear, time))} />
    </FieldFrame>
  )
}
