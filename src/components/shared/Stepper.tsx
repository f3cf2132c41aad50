import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import { clamp } from '@/utils/numbers'
import { IconButton } from './IconButton'
import { Row } from './Layout'
import { Text } from './Text'

interface StepperProps {
  /** Ends the buttons' names: "Decrease safety buffer". */
  label: string
  value: number
  min: number
  max: number
  step?: number
  unit?: string
  onChange: (value: number) => void
  /** Shown between the buttons in place of the value. */
  children?: ReactNode
}

/** Minus, a value and plus, kept within limits. */
export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  unit,
  onChange,
  children,
}: StepperProps): ReactNode {
  const shown = (amount: number): string => (unit ? `${amount} ${unit}` : String(amount))
  function moveBy(change: number): void {
    const moved = clamp(value + change, { min, max })
    onChange(moved)
    // iOS has no live regions.
    if (!children) AccessibilityInfo.announceForAccessibility(shown(moved))
  }
  return (
    <Row role="group" aria-label={label} gap="xs" justify="between">
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => moveBy(-step)}
      />
      {children ?? (
        <Text variant="strong" align="center" aria-live="polite" style={styles.value}>
          {shown(value)}
        </Text>
      )}
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => moveBy(step)}
      />
    </Row>
  )
}

const styles = StyleSheet.create({ value: { minWidth: 56 } })
