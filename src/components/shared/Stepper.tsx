import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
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
  const moveBy = (change: number): void => onChange(Math.min(max, Math.max(min, value + change)))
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
          {unit ? `${value} ${unit}` : value}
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
