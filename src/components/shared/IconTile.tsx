import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from './Icon'
import { useSurface, type Surface } from './surfaces'

interface IconTileProps {
  icon: LucideIcon
  variant?: Surface
  size?: number
}

/** An icon on a tinted rounded square. */
export function IconTile({ icon, variant = 'tint', size = 36 }: IconTileProps): ReactNode {
  const { fill, tone } = useSurface(variant)
  return (
    <View style={[styles.tile, fill, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  )
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } })
