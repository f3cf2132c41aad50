import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { Keyboard, View } from 'react-native'
import { ChoiceGroup, Column, FieldFrame, Row, TextLink, TimeField } from '@/components/shared'
import { radius, space } from '@/constants/theme'
import { atlas } from '@/data/atlas'
import { waveOf } from '@/domain/forecast'
import type { Instant } from '@/domain/time'
import { themedStyles } from '@/hooks/useColors'
import { useFormat } from '@/hooks/useFormat'
import type { RunnerControl } from '@/hooks/useRunnerForm'
import { BibHelp } from './BibHelp'
import { WaveTimesNote } from './WaveTimesNote'

interface StartFieldsProps {
  control: RunnerControl
  raceYear: number
}

/** The waves with their times, and the custom start that can take a wave's place. */
export function StartFields({ control, raceYear }: StartFieldsProps): ReactNode {
  const styles = useStyles()
  const format = useFormat()
  const {
    field: { ref, value: waveId, onChange: setWaveId },
    fieldState: { error: waveError },
  } = useController({ control, name: 'waveId' })
  const {
    field: { value: customStart, onChange: setCustomStart },
    fieldState: { error: startError },
  } = useController({ control, name: 'startOverride' })

  const waveStart = (id: string | null): Instant =>
    waveOf(atlas, { waveId: id ?? '1', raceYear }).startTime

  function chooseWave(id: string): void {
    Keyboard.dismiss()
    // A custom start that was opened and never changed must not outlast the wave it came from.
    if (customStart === waveStart(waveId)) setCustomStart(waveStart(id))
    setWaveId(id)
  }

  return (
    <Column gap="sm">
      <FieldFrame label="Wave" error={waveError?.message}>
        <View ref={ref} tabIndex={-1} style={styles.waves}>
          <ChoiceGroup
            label="Wave"
            value={waveId}
            onChange={chooseWave}
            choices={atlas.waves(raceYear).map(({ id, label, startTime }) => ({
              value: id,
              label: id,
              detail: format.clockParts(startTime).time,
              spoken: `${label}, ${format.clock(startTime)}`,
            }))}
          />
        </View>
      </FieldFrame>
      <WaveTimesNote raceYear={raceYear} />
      {customStart !== null && (
        <View style={styles.custom}>
          <TimeField
            label="Custom start"
            hint="Used in place of the wave's time."
            raceYear={raceYear}
            value={customStart}
            onChange={(start) => void setCustomStart(start)}
            error={startError?.message}
          />
        </View>
      )}
      <Row wrap justify="between" style={styles.links}>
        {customStart === null ? (
          <TextLink
            label="Set a custom start time"
            onPress={() => setCustomStart(waveStart(waveId))}
          />
        ) : (
          <TextLink icon={X} label="Clear custom start" onPress={() => setCustomStart(null)} />
        )}
        <BibHelp control={control} />
      </Row>
    </Column>
  )
}

const useStyles = themedStyles((colors) => ({
  waves: { borderRadius: radius.md, outlineColor: colors.danger, outlineOffset: 2 },
  custom: { marginTop: space.sm },
  links: { marginVertical: -space.sm, columnGap: space.md },
}))
