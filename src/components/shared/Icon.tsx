import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useTone, type Tone } from './Text'

interface IconProps {
  icon: LucideIcon
  tone?: Tone
  size?: number
}

/** A line icon in a text tone. It is decoration, so screen readers skip it. */
export function Icon({ icon: Drawing, tone = 'text', size = 18 }: IconProps): ReactNode {
  const color = useTone(tone)
  return (
    <View aria-hidden>
      <Drawing color={color} size={size} />
    </View>
  )
}
