import { useState, type ChangeEvent, type ReactNode } from 'react'
import { fonts, radius, space, TARGET_SIZE } from '@/constants/theme'
import { clockTimeOf } from '@/domain/time'
import { useColors, useScheme } from '@/hooks/useColors'
import type { TimeInputProps } from './types'

/** The web: the browser's own time input. */
export function TimeInput({ label, value, onPick }: TimeInputProps): ReactNode {
  const colors = useColors()
  const scheme = useScheme()
  // A half-typed time reads as empty, and writing the last value back would undo the typing.
  const [isPartial, setPartial] = useState(false)
  const { hour, minute } = clockTimeOf(value)
  const text = [hour, minute].map((part) => String(part).padStart(2, '0')).join(':')

  function handleChange(event: ChangeEvent<HTMLInputElement>): void {
    const time = event.target.valueAsDate
    setPartial(!time)
    if (time) onPick({ hour: time.getUTCHours(), minute: time.getUTCMinutes() })
  }

  return (
    <input
      type="time"
      aria-label={label}
      value={isPartial ? '' : text}
      onChange={handleChange}
      onBlur={() => setPartial(false)}
      style={{
        boxSizing: 'border-box',
        minHeight: TARGET_SIZE,
        paddingInline: space.md,
        border: `1px solid ${colors.border}`,
        borderRadius: radius.sm,
        outlineColor: colors.accentText,
        background: colors.card,
        color: colors.text,
        colorScheme: scheme,
        font: `16px ${fonts.medium}`,
      }}
    />
  )
}
