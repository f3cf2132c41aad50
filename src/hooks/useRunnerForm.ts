import type { Type } from '@badrap/valita'
import { useState } from 'react'
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form'
import { startHoursFor } from '@/data/startHours'
import {
  entriesOf,
  runnerFormSchema,
  type RunnerDetails,
  type RunnerEntries,
} from '@/domain/form/runnerForm'
import type { Runner } from '@/domain/records'
import { nextRaceYear } from '@/domain/time'
import { useClockStore } from '@/stores/clockStore'
import { useFormat } from './useFormat'

type Form = UseFormReturn<RunnerEntries, unknown, RunnerDetails>
export type RunnerControl = Form['control']

function resolverOf(schema: Type<RunnerDetails>): Resolver<RunnerEntries, unknown, RunnerDetails> {
  return (entries) => {
    const result = schema.try(entries)
    if (result.ok) return { values: result.value, errors: {} }
    const errors = result.issues.map((issue) => [
      issue.path[0],
      { type: issue.code, message: 'error' in issue ? issue.error : result.message },
    ])
    return { values: {}, errors: Object.fromEntries(errors) }
  }
}

/** The form for a runner, or for a new one in the next race. */
export function useRunnerForm(runner: Runner | undefined): { form: Form; raceYear: number } {
  const format = useFormat()
  const [raceYear] = useState(() => runner?.raceYear ?? nextRaceYear(useClockStore.getState().now))
  const resolver = resolverOf(runnerFormSchema(startHoursFor(raceYear), format))
  const form = useForm({
    resolver,
    defaultValues: entriesOf(runner),
    mode: 'onChange',
    shouldFocusError: false,
  })
  return { form, raceYear }
}
