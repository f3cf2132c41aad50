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
  value,
  onChange,
  variant = 'chips',
}: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles[variant]]}>
      {choices.map((choice) => (
        <Option
          key={choice.label}
          choice={choice}
          isChosen={choice.value === value}
          isSegment={variant === 'segmented'}
          onChange={onChange}
        />
      ))}
    </View>
  )
}

interface OptionProps<Value> {
  choice: Choice<Value>
  isChosen: boolean
  isSegment: boolean
  onChange: (value: Value) => void
}

/** A component of its own, so that a change draws only the two chips that it touches. */
function Option<Value>({ choice, isChosen, isSegment, onChange }: OptionProps<Value>): ReactNode {
  const styles = useStyles()
  return (
    <Chip
      label={choice.label}
      detail={choice.detail}
      dot={choice.dot}
      role="radio"
      aria-label={choice.spoken}
      aria-checked={isChosen}
      selected={isChosen}
      onPress={() => onChange(choice.value)}
      style={[styles.choice, isSegment && !isChosen && styles.bare]}
    />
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
