import BookOpen from 'lucide-react-native/icons/book-open'
import type { ReactNode } from 'react'
import { Metric, Text, TextLink, Well } from '@/components/shared'
import { REUNION_AREA } from '@/data/guide/finish'
import { meetingRange, WALK_OFF_MINUTES } from '@/domain/forecast'
import type { Progress } from '@/domain/pace'
import { useFormat } from '@/hooks/useFormat'

/** When and how to meet after the race. */
export function Reunion({
  progress,
  onOpenGuide,
}: {
  progress: Progress
  onOpenGuide: () => void
}): ReactNode {
  const format = useFormat()
  const { least, most } = WALK_OFF_MINUTES
  return (
    <Well gap="sm">
      <Metric label="Meet them" variant="heading" value={format.range(meetingRange(progress))} />
      <Text variant="caption" tone="quiet">
        The walk out of the park takes them {least} to {most} minutes. Wait in the family reunion
        area: {REUNION_AREA.text}
      </Text>
      <TextLink tight icon={BookOpen} label="After the finish" onPress={onOpenGuide} />
    </Well>
  )
}
