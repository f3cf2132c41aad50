import Slider from '@react-native-community/slider'
import type { ReactNode } from 'react'
import { TARGET_SIZE } from '@/constants/theme'
import { useColors } from '@/hooks/useColors'

export interface ScrubberProps {
  label: string
  /** What a screen reader says for the value. */
  spoken: string
  value: number
  max: number
  onChange: (value: number) => void
}

export function Scrubber({ label, spoken, value, max, onChange }: ScrubberProps): ReactNode {
  const colors = useColors()
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: spoken }}
      value={value}
      maximumValue={max}
      step={1}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colors.warning}
      maximumTrackTintColor={colors.quiet}
      thumbTintColor={colors.warning}
      style={{ flex: 1, height: TARGET_SIZE }}
    />
  )
}
