import type { ReactNode } from 'react'
import { G } from 'react-native-svg'
import type { Label } from '@/domain/map/labels'
import { LABEL_FONT_SIZE } from '@/domain/map/metrics'
import { MapText } from './MapText'
import { useMapColors } from './useMapColors'

/** The names are drawn twice: first as a halo, which keeps them clear over any ground. */
export function Labels({ labels }: { labels: readonly Label[] }): ReactNode {
  const colors = useMapColors()
  const names = labels.map(({ text, center, tiltDeg }) => (
    <MapText
      key={text}
      center={center}
      size={LABEL_FONT_SIZE}
      transform={`rotate(${tiltDeg.toFixed(1)} ${center.x} ${center.y})`}
    >
      {text}
    </MapText>
  ))
  return (
    <>
      <G fill={colors.street} stroke={colors.street} strokeWidth={3} strokeLinejoin="round">
        {names}
      </G>
      <G fill={colors.label}>{names}</G>
    </>
  )
}
