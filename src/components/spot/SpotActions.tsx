import Clock from 'lucide-react-native/icons/clock'
import MapPinCheck from 'lucide-react-native/icons/map-pin-check'
import Share from 'lucide-react-native/icons/share'
import Star from 'lucide-react-native/icons/star'
import Undo from 'lucide-react-native/icons/undo-2'
import { useState, type ReactNode } from 'react'
import { GroupedCard, ListRow, SectionLabel, ToggleRow } from '@/components/shared'
import { SightingSheet, type SightingRequest } from '@/components/sightings'
import type { RunnerPlan } from '@/domain/plan'
import type { SpotPlan } from '@/domain/spotPlan'
import { isRaceDay } from '@/domain/time'
import { useStopActions } from '@/hooks/useStopActions'
import { useTripActions } from '@/hooks/useTripActions'

interface SpotActionsProps {
  plan: RunnerPlan
  spotPlan: SpotPlan
  onTell: () => void
}

/** What the spectator can say about a spot. Each row shows only while it makes sense. */
export function SpotActions({ plan, spotPlan, onTell }: SpotActionsProps): ReactNode {
  const { runner, progress, now } = plan
  const { spot, state, sighting, presence, chosen, missed } = spotPlan
  const { chooseStop } = useStopActions()
  const { arriveAt, takeBackMiss } = useTripActions()
  const [request, setRequest] = useState<SightingRequest | null>(null)
  const isAhead = state !== 'seen' && state !== 'passed'
  return (
    <>
      <SectionLabel>Your plan</SectionLabel>
      <GroupedCard>
        {(isAhead || chosen) && (
          <ToggleRow
            icon={Star}
            title="Make this a stop"
            subtitle="Alerts follow your stops"
            value={chosen}
            onChange={(value) => chooseStop(runner.id, spot, value)}
          />
        )}
        {isRaceDay(runner.raceYear, now) && presence !== 'here' && (
          <ListRow
            icon={MapPinCheck}
            title="I'm here"
            subtitle="Plan the rest of the day from this spot"
            trailing={null}
            onPress={() => arriveAt(spot)}
          />
        )}
        {isAhead && (
          <ListRow
            icon={Share}
            title="Tell your runner"
            subtitle="Send the corner and which way to look"
            onPress={onTell}
          />
        )}
        {(sighting || now > progress.start) && (
          <ListRow
            icon={Clock}
            title={sighting ? 'Edit this sighting' : 'Saw them earlier?'}
            subtitle={sighting ? 'Change or remove it' : 'Add a sighting with its time'}
            onPress={() =>
              setRequest(sighting ? { kind: 'edit', sighting } : { kind: 'add', spot })
            }
          />
        )}
        {missed && !sighting && (
          <ListRow
            icon={Undo}
            title="Keep watching here"
            subtitle="You marked this spot as missed"
            trailing={null}
            onPress={() => takeBackMiss(runner.id, spot)}
          />
        )}
      </GroupedCard>
      <SightingSheet plan={plan} request={request} onClose={() => setRequest(null)} />
    </>
  )
}
