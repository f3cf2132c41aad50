import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Chip, FieldFrame, Input, Row } from '@/components/shared'
import { bibSwatches, space } from '@/constants/theme'
import { BIB_COLORS, type BibColor } from '@/domain/records'
import type { RunnerControl } from '@/hooks/useRunnerForm'

const COLOR_NAMES: Record<BibColor, string> = { blue: 'Blue', orange: 'Orange', pink: 'Pink' }
const NUMBER_WIDTH = 100

/** The bib's number and color. The colors are checkboxes, since a second tap unsets one. */
export function BibFields({ control }: { control: RunnerControl }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'bib' })
  const { value: chosen, onChange: choose } = useController({ control, name: 'bibColor' }).field
  const { fontScale } = useWindowDimensions()

  return (
    <FieldFrame
      label="Bib"
      optional
      hint="The color decides their side of Fourth Avenue."
      error={error?.message}
    >
      <Row wrap style={styles.spaced}>
        <Input
          ref={ref}
          aria-label="Bib number"
          placeholder="Number"
          value={value}
          onChangeText={onChange}
          invalid={Boolean(error)}
          inputMode="numeric"
          enterKeyHint="done"
          autoComplete="off"
          style={[styles.number, { width: NUMBER_WIDTH * fontScale }]}
        />
        <Row wrap role="group" aria-label="Bib color" style={[styles.spaced, styles.colors]}>
          {BIB_COLORS.map((color) => (
            <Chip
              key={color}
              role="checkbox"
              label={COLOR_NAMES[color]}
              dot={bibSwatches[color]}
              aria-checked={color === chosen}
              selected={color === chosen}
              onPress={() => choose(color === chosen ? null : color)}
              style={styles.color}
            />
          ))}
        </Row>
      </Row>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  spaced: { gap: 6 },
  number: { flexGrow: 3 },
  colors: { flexGrow: 1, flexBasis: 230 },
  color: { flexGrow: 1, paddingHorizontal: space.sm },
})
