import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space } from '@/constants/theme'
import { useSurface, type Surface } from './surfaces'
import { Text } from './Text'

interface BadgeProps {
  label: string
  variant?: Surface
}

/** A state, as a word on a small pill. */
export function Badge({ label, variant = 'tint' }: BadgeProps): ReactNode {
  const { fill, tone } = useSurface(variant)
  return (
    <View style={[styles.badge, fill]}>
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 1.5,
    borderRadius: radius.lg,
  },
})
