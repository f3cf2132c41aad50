import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { TextLink } from '@/components/shared'
import type { Origin } from '@/domain/origin'

export function OriginLink({
  origin,
  onPress,
}: {
  origin: Origin
  onPress: () => void
}): ReactNode {
  const label = `from ${origin.name}`
  return (
    <TextLink
      tight
      tone="quiet"
      icon={MapPin}
      label={label}
      aria-label={`${label}, change starting station`}
      onPress={onPress}
    />
  )
}
