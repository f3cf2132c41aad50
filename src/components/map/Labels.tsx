import type { ReactNode } from 'react'
import { G } from 'react-native-svg'
import type { Label } from '@/domain/map/labelChoices'
import { LABEL_FONT_SIZE } from '@/domain/map/metrics'
import { MapText } from './MapText'
import { useMapColors } from './useMapColors'

/** The names are drawn twice: first as a halo, which keeps them clear over any ground. */
export function Labels({ labels }: { labels: readonly Label[] }): ReactNode {
  const colors = useMapColors()
  const name = ({ text, center, tiltDeg }: Label, halo?: string): ReactNode => (
    <MapText
      key={text}
      center={center}
      size={LABEL_FONT_SIZE}
      stroke={halo}
      transform={`rotate(${tiltDeg.toFixed(1)} ${center.x} ${center.y})`}
    >
      {text}
    </MapText>
  )
  return (
    <G fill={colors.label} strokeWidth={4} strokeLinejoin="round">
      {labels.map((label) => name(label, label.isOnStreet ? colors.street : colors.land))}
      {labels.map((label) => name(label))}
    </G>
  )
}
