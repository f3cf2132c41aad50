import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLiveRegion } from '@/hooks/useAnnouncement'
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
  const shown = unit ? `${value} ${unit}` : String(value)
  const live = useLiveRegion(children ? undefined : shown)
  const moveBy = (change: number): void => onChange(clamp(value + change, { min, max }))
  return (
    <Row role="group" aria-label={label} gap="xs" justify="between">
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => moveBy(-step)}
      />
      {children ?? (
        <View {...live} style={styles.value}>
          <Text variant="strong" align="center">
            {shown}
          </Text>
        </View>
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
