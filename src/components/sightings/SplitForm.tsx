import { useRef, useState, type ReactNode } from 'react'
import type { TextInput } from 'react-native'
import { Button, ChoiceGroup, FieldFrame, Input, type Choice } from '@/components/shared'
import { TIME_KEYBOARD } from '@/constants/platform'
import { atlas } from '@/data/atlas'
import { readSplitEntry, splitEntryOf, type SplitEntry } from '@/domain/sightings/splitEntry'
import { isPlainlyClockTime, type TimeKind } from '@/domain/sightings/splitTimeText'
import { likelyMarks } from '@/domain/sightings/timingMarks'
import { useFormat } from '@/hooks/useFormat'
import { SplitPreview } from './SplitPreview'
import type { FormProps } from './types'

const TIME_KINDS: Choice<TimeKind>[] = [
  { value: 'elapsed', label: 'Elapsed time' },
  { value: 'clock', label: 'Clock time' },
]

const TIME_HELP: Record<TimeKind, { hint: string; placeholder: string }> = {
  // The tracker counts from the start line, which a runner may cross minutes after their wave.
  elapsed: {
    hint: 'Time since their start. Clock time is more exact.',
    placeholder: 'Such as 1:52:30',
  },
  clock: { hint: 'The time of day in New York.', placeholder: 'Such as 1:05 PM' },
}

const AS_TYPED = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  keyboardType: TIME_KEYBOARD,
} as const

export interface UnsavedSplit {
  /** What a new split opens with: whatever was typed when its sheet was last closed. */
  unsaved: SplitEntry
  onUnsaved: (entry: SplitEntry) => void
}

/** A mark and a time from the official tracker, with what they mean shown as they are typed. */
export function SplitForm({
  plan,
  sighting,
  onSave,
  unsaved,
  onUnsaved,
}: FormProps & UnsavedSplit): ReactNode {
  const format = useFormat()
  const timeInput = useRef<TextInput>(null)
  const { start } = plan.progress
  const [entry, setEntry] = useState(() =>
    sighting ? splitEntryOf(atlas, sighting, start) : unsaved,
  )
  // Fixed on opening, so that no chip changes under a thumb.
  const [likely] = useState(() => likelyMarks(plan.progress, plan.now))
  const [hasTried, setTried] = useState(false)

  const { mark, time } = readSplitEntry(atlas, format, plan, entry)
  const place = mark.kind === 'mark' ? mark.mark : null
  const split = place && time.kind === 'time' ? { ...place, seenAt: time.at } : null

  function change(changes: Partial<SplitEntry>): void {
    const changed = { ...entry, ...changes }
    setEntry(changed)
    if (!sighting) onUnsaved(changed)
  }

  function handleSave(): void {
    setTried(true)
    if (split) onSave({ place: split, seenAt: split.seenAt, entry: entry.timeKind })
  }

  const markError = hasTried && mark.kind !== 'mark' ? mark.message : undefined
  const timeError = hasTried && time.kind !== 'time' ? time.message : undefined
  return (
    <>
      <FieldFrame
        label="Mark"
        error={markError}
        hint={mark.kind === 'either' ? mark.message : undefined}
      >
        <Input
          {...AS_TYPED}
          aria-label="Mark"
          placeholder="Such as mile 13"
          returnKeyType="next"
          submitBehavior="submit"
          invalid={Boolean(markError)}
          value={entry.mark}
          onChangeText={(text) => change({ mark: text })}
          onSubmitEditing={() => timeInput.current?.focus()}
        />
        <ChoiceGroup
          label="Likely marks"
          choices={(mark.kind === 'either' ? mark.marks : likely).map(({ name }) => ({
            value: name,
            label: name,
          }))}
          value={place?.name ?? null}
          onChange={(name) => change({ mark: name })}
        />
      </FieldFrame>
      <FieldFrame label="Time" error={timeError} hint={TIME_HELP[entry.timeKind].hint}>
        <ChoiceGroup
          variant="segmented"
          label="Kind of time"
          choices={TIME_KINDS}
          value={entry.timeKind}
          onChange={(timeKind) => change({ timeKind })}
        />
        <Input
          {...AS_TYPED}
          ref={timeInput}
          aria-label="Time"
          placeholder={TIME_HELP[entry.timeKind].placeholder}
          returnKeyType="done"
          invalid={Boolean(timeError)}
          value={entry.time}
          onChangeText={(text) =>
            change({ time: text, ...(isPlainlyClockTime(text) && { timeKind: 'clock' }) })
          }
          onSubmitEditing={handleSave}
        />
      </FieldFrame>
      <SplitPreview start={start} split={split} />
      <Button label="Save split" onPress={handleSave} />
    </>
  )
}
