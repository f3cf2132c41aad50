import type { ReactNode } from 'react'
import { View } from 'react-native'
import { space, TARGET_SIZE } from '@/constants/theme'
import { themedStyles } from '@/hooks/useColors'
import { Chip, type ChipContent } from './Chip'

export interface Choice<Value> extends ChipContent {
  value: Value
  /** What a screen reader says, where the label alone is too terse. */
  spoken?: string
}

interface ChoiceGroupProps<Value> {
  /** Names the group for screen readers; it is not shown. */
  label: string
  choices: readonly Choice<Value>[]
  value: Value | null
  onChange: (value: Value) => void
  variant?: 'chips' | 'segmented'
}

/** One choice among a few, which fill the row and wrap when they must. */
export function ChoiceGroup<Value>({
  label,
  choices,
  value: chosen,
  onChange,
  variant = 'chips',
}: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles[variant]]}>
      {choices.map(({ value, spoken, ...content }) => (
        <Chip
          key={content.label}
          {...content}
          role="radio"
          aria-label={spoken}
          aria-checked={value === chosen}
          selected={value === chosen}
          onPress={() => onChange(value)}
          style={[styles.choice, variant === 'segmented' && value !== chosen && styles.bare]}
        />
      ))}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  chips: { gap: 6 },
  segmented: {
    padding: 3,
    borderWidth: 1,
    borderRadius: TARGET_SIZE / 2 + space.xs,
    borderColor: colors.border,
    backgroundColor: colors.well,
  },
  choice: { flexGrow: 1, paddingHorizontal: 3 },
  bare: { backgroundColor: colors.well, borderColor: colors.well },
}))
