import type { ReactNode } from 'react'
import { FieldFrame, type FieldText } from './FieldFrame'
import { Input, type StyledInputProps } from './Input'

type FieldProps = FieldText & Omit<StyledInputProps, 'invalid'>

/** A text input with its label and its error. */
export function Field({ label, optional, hint, error, ...input }: FieldProps): ReactNode {
  return (
    <FieldFrame label={label} optional={optional} hint={hint} error={error}>
      <Input aria-label={label} invalid={Boolean(error)} {...input} />
    </FieldFrame>
  )
}
