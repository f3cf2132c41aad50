// The slider library's web version cannot be worked with a keyboard.
import type { ReactNode } from 'react'
import { TARGET_SIZE } from '@/constants/theme'
import { useColors } from '@/hooks/useColors'
import type { ScrubberProps } from './Scrubber'

export function Scrubber({ label, spoken, value, max, onChange }: ScrubberProps): ReactNode {
  const { warning } = useColors()
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={spoken}
      value={value}
      max={max}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: TARGET_SIZE, margin: 0, accentColor: warning }}
    />
  )
}
