import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { IconButton, ScreenHeader } from '@/components/shared'
import { formatDate, unbroken } from '@/domain/format'
import { onRaceDay } from '@/domain/time'
import { useIsAwayFromNewYork } from '@/hooks/useFormat'
import { useNextRace } from '@/hooks/useNextRace'
import { useIsCramped } from '@/hooks/useTextRoom'

const ZONE = unbroken('New York time')

interface DayPlanHeaderProps {
  onBack: () => void
  onShare?: () => void
}

export function DayPlanHeader({ onBack, onShare }: DayPlanHeaderProps): ReactNode {
  const date = formatDate(onRaceDay(useNextRace().raceYear, { hour: 12, minute: 0 }))
  // The header has two lines for this, and of the two facts the zone matters more.
  const dateAndZone = useIsCramped() ? ZONE : `${date} · ${ZONE}`
  return (
    <ScreenHeader
      title="Plan my day"
      subtitle={useIsAwayFromNewYork() ? dateAndZone : date}
      onBack={onBack}
      actions={onShare && <IconButton icon={Share} label="Share the plan" onPress={onShare} />}
    />
  )
}
