import Hourglass from 'lucide-react-native/icons/hourglass'
import TrainFront from 'lucide-react-native/icons/train-front'
import type { ReactNode } from 'react'
import { GroupedCard, SectionLabel, ToggleRow } from '@/components/shared'
import { useSetting } from '@/hooks/useSetting'
import { MinutesRow } from './MinutesRow'
import { StartingStationRow } from './StartingStationRow'

export function LeaveTimeSection(): ReactNode {
  const [allowances, setAllowances] = useSetting('allowances')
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
          value={allowances}
          onChange={setAllowances}
        />
      </GroupedCard>
    </>
  )
}
