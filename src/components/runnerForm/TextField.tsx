import type { ComponentProps, ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { Field } from '@/components/shared'
import type { RunnerControl } from '@/hooks/useRunnerForm'

interface TextFieldProps extends ComponentProps<typeof Field> {
  control: RunnerControl
  name: 'name' | 'lookFor'
}

/** A line of free text. It has no `maxLength`, which would cut a paste without a word. */
export function TextField({ control, name, ...rest }: TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name })
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={error?.message}
      autoComplete="off"
      enterKeyHint="done"
      {...rest}
    />
  )
}
