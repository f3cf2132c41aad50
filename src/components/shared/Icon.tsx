import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useTone, type Tone } from './Text'

interface IconProps {
  icon: LucideIcon
  tone?: Tone
  size?: number
}

/** A line icon in a text tone. It is decoration, so screen readers skip it. */
export function Icon({ icon: Drawing, tone = 'text', size = 18 }: IconProps): ReactNode {
  const color = useTone(tone)
  return <Drawing aria-hidden color={color} size={size} style={styles.icon} />
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } })
