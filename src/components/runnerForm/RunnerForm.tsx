import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode } from 'react'
import { View } from 'react-native'
import { Button, Column, Screen, ScreenHeader } from '@/components/shared'
import type { Runner } from '@/domain/records'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import { useDeleteRunner } from '@/hooks/useDeleteRunner'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useRunnerForm } from '@/hooks/useRunnerForm'
import { useSaveRunner } from '@/hooks/useSaveRunner'
import { BibFields } from './BibFields'
import { GoalField } from './GoalField'
import { StartFields } from './StartFields'
import { TextField } from './TextField'
import { useFormScroll } from './useFormScroll'

interface RunnerFormProps {
  title: string
  /** Leave it out to add one. */
  runner?: Runner
  onClose: () => void
  onSaved: () => void
  onDeleted: () => void
}

export function RunnerForm({
  title,
  runner,
  onClose,
  onSaved,
  onDeleted,
}: RunnerFormProps): ReactNode {
  const { form, raceYear } = useRunnerForm(runner)
  const { control, formState, handleSubmit, setFocus } = form
  const { scrollRef, contentRef, section, showFirstError } = useFormScroll(setFocus)
  const leave = useLeaveGuard(formState.isDirty)
  const saveRunner = useSaveRunner(runner?.id, raceYear)
  const deleteRunner = useDeleteRunner()
  const hasPainted = useAfterPaint(true)

  const save = handleSubmit(async (details) => {
    if (await saveRunner(details)) leave(onSaved)
  }, showFirstError)

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={title} onClose={onClose} />}
      footer={<Button label="Save runner" onPress={() => save()} />}
    >
      <Column ref={contentRef} gap="lg">
        <View {...section('name')}>
          <TextField
            control={control}
            name="name"
            label="Name"
            variant="large"
            placeholder="Their name"
            autoFocus={!runner}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </View>
        <View {...section('waveId')}>
          <StartFields control={control} raceYear={raceYear} />
        </View>
        <View {...section('goal')}>
          {hasPainted && <GoalField control={control} raceYear={raceYear} />}
        </View>
        <View {...section('bib')}>{hasPainted && <BibFields control={control} />}</View>
        <View {...section('lookFor')}>
          {hasPainted && (
            <TextField
              control={control}
              name="lookFor"
              label="Look for"
              optional
              placeholder="What they wear"
            />
          )}
        </View>
        {hasPainted && runner && (
          <Button
            variant="danger"
            icon={Trash}
            label="Delete runner"
            onPress={async () => {
              if (await deleteRunner(runner)) leave(onDeleted)
            }}
          />
        )}
      </Column>
    </Screen>
  )
}
