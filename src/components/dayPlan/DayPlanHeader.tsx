import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { IconButton, ScreenHeader } from '@/components/shared'
import { formatDate } from '@/domain/format'
import { onRaceDay } from '@/domain/time'
import { useIsAwayFromNewYork } from '@/hooks/useFormat'
import { useNextRace } from '@/hooks/useNextRace'

interface DayPlanHeaderProps {
  onBack: () => void
  onShare?: () => void
}

export function DayPlanHeader({ onBack, onShare }: DayPlanHeaderProps): ReactNode {
  const date = formatDate(onRaceDay(useNextRace().raceYear, { hour: 12, minute: 0 }))
  return (
    <ScreenHeader
      title="Plan my day"
      subtitle={useIsAwayFromNewYork() ? `${date} · New York time` : date}
      onBack={onBack}
      actions={onShare && <IconButton icon={Share} label="Share the plan" onPress={onShare} />}
    />
  )
}
