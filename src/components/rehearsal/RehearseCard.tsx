import CirclePlay from 'lucide-react-native/icons/circle-play'
import type { ReactNode } from 'react'
import { GroupedCard, ListRow } from '@/components/shared'
import { useRehearsalOffer } from '@/hooks/useRehearsal'

/** Offers a rehearsal on any day but race day. */
export function RehearseCard({ onStarted }: { onStarted?: () => void }): ReactNode {
  const { obstacle, start } = useRehearsalOffer()
  if (obstacle === 'race-day') return null
  const begin = (): void => {
    start()
    onStarted?.()
  }
  return (
    <GroupedCard>
      <ListRow
        icon={CirclePlay}
        title="Rehearse race day"
        subtitle={
          obstacle
            ? 'Add a runner first, then try the whole day.'
            : 'Try the whole day on a fast clock.'
        }
        onPress={obstacle ? undefined : begin}
      />
    </GroupedCard>
  )
}
