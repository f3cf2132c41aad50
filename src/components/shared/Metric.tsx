import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { TextVariant } from '@/constants/typeScale'
import { Column } from './Layout'
import { Text, type Tone } from './Text'

interface MetricProps {
  label: string
  value: ReactNode
  variant?: TextVariant
  tone?: Tone
  align?: 'left' | 'center' | 'right'
  grow?: boolean
}

/** A small label over its value, read as one. */
export function Metric({
  label,
  value,
  variant = 'strong',
  tone,
  align,
  grow,
}: MetricProps): ReactNode {
  return (
    <Column accessible grow={grow} style={styles.metric}>
      <Text variant="label" align={align}>
        {label}
      </Text>
      <Text variant={variant} tone={tone} align={align}>
        {value}
      </Text>
    </Column>
  )
}

const styles = StyleSheet.create({ metric: { flexShrink: 1, gap: 1 } })
