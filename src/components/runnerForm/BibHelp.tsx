import { useState, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { BibDrawing } from '@/components/guide/BibDrawing'
import { Sheet, TextLink } from '@/components/shared'
import { readBib } from '@/domain/form/fieldText'
import type { RunnerControl } from '@/hooks/useRunnerForm'

/** Opens a labeled bib over the form, drawn with what has been entered so far. */
export function BibHelp({ control }: { control: RunnerControl }): ReactNode {
  const [isOpen, setOpen] = useState(false)
  const [typed, waveId, bibColor] = useWatch({ control, name: ['bib', 'waveId', 'bibColor'] })
  const bib = readBib(typed)
  return (
    <>
      <TextLink label="Find it on the bib" onPress={() => setOpen(true)} />
      <Sheet open={isOpen} title="How to read a bib" onClose={() => setOpen(false)}>
        <BibDrawing bib={'value' in bib ? bib.value : null} waveId={waveId} bibColor={bibColor} />
      </Sheet>
    </>
  )
}
