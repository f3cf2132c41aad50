import Hourglass from 'lucide-react-native/icons/hourglass'
import TrainFront from 'lucide-react-native/icons/train-front'
import type { ReactNode } from 'react'
import { GroupedCard, SectionLabel, ToggleRow } from '@/components/shared'
import { useSettings } from '@/hooks/useSettings'
import { MinutesRow } from './MinutesRow'
import { StartingStationRow } from './StartingStationRow'

export function LeaveTimeSection(): ReactNode {
  const [settings, change] = useSettings()
  return (
    <>
      <SectionLabel>Leave times</SectionLabel>
      <GroupedCard>
        <StartingStationRow />
        <MinutesRow
          setting="bufferMinutes"
          icon={Hourglass}
          title="Safety buffer"
          subtitle="Spare time added to every trip."
        />
        <ToggleRow
          icon={TrainFront}
          title="Allow for train waits and early runners"
          subtitle="Leave a little earlier, in case you just miss a train or they're ahead."
          value={settings.allowances}
          onChange={(allowances) => change({ allowances })}
        />
      </GroupedCard>
    </>
  )
}
