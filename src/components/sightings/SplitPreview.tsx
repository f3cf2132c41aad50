import Timer from 'lucide-react-native/icons/timer'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Notice } from '@/components/shared'
import { paceBetween, type Checkpoint } from '@/domain/pace'
import { elapsedInWords } from '@/domain/sightings/sightingWords'
import type { Instant } from '@/domain/time'
import { useLiveRegion } from '@/hooks/useAnnouncement'
import { useFormat } from '@/hooks/useFormat'

interface SplitPreviewProps {
  start: Instant
  split: (Checkpoint & { name: string }) | null
}

/** A split as a clock time, an elapsed time and a pace, so that a slip shows before it is saved. */
export function SplitPreview({ start, split }: SplitPreviewProps): ReactNode {
  const format = useFormat()
  const pace = split && format.pace(paceBetween({ courseMeters: 0, seenAt: start }, split))
  const title = split ? `${split.name} at ${format.clock(split.seenAt)} · ${pace}` : undefined
  return (
    <View {...useLiveRegion(title)}>
      {split ? (
        <Notice
          variant="accent"
          icon={Timer}
          title={title}
          message={`${elapsedInWords(split.seenAt - start)} after the ${format.clock(start)} start`}
        />
      ) : (
        <Notice
          icon={Timer}
          message="A split updates every estimate. It doesn't change where you are."
        />
      )}
    </View>
  )
}
