import Pencil from 'lucide-react-native/icons/pencil'
import { useCallback, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AlertsOffNotice } from '@/components/alerts/AlertsOffNotice'
import { FollowedPlanNotice } from '@/components/dayPlan/FollowedPlanNotice'
import { StationSheet } from '@/components/origin/StationSheet'
import { RehearseCard } from '@/components/rehearsal/RehearseCard'
import { IconButton, Screen, ScreenHeader } from '@/components/shared'
import {
  SightingBar,
  SightingSheet,
  SplitsCard,
  type SightingRequest,
} from '@/components/sightings'
import { hasFinished } from '@/domain/forecast'
import type { RunnerPlan } from '@/domain/plan'
import type { Sighting } from '@/domain/records'
import { daysUntilRace } from '@/domain/time'
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard'
import { useFormat } from '@/hooks/useFormat'
import { useSightingActions } from '@/hooks/useSightingActions'
import { useTripActions } from '@/hooks/useTripActions'
import { HeroCard } from './hero/HeroCard'
import type { HeroAnswers, HeroLinks } from './hero/types'
import { paceWords } from './planWords'
import { ProgressCard } from './ProgressCard'
import { SplitReminder } from './SplitReminder'
import { SpotList } from './SpotList'

interface DashboardProps extends Omit<HeroLinks, 'changeOrigin'> {
  plan: RunnerPlan
  goBack: () => void
  editRunner: () => void
  openDayPlan: () => void
}

export function Dashboard({
  plan,
  goBack,
  editRunner,
  openDayPlan,
  ...links
}: DashboardProps): ReactNode {
  const { runner, hero } = plan
  const format = useFormat()
  const trip = useTripActions()
  const { sawThemAt } = useSightingActions(runner)
  const { isGuarding, guarded } = useDoubleTapGuard()
  const [isPickingStation, setPickingStation] = useState(false)
  const [request, setRequest] = useState<SightingRequest | null>(null)
  const editSighting = useCallback(
    (sighting: Sighting) => setRequest({ kind: 'edit', sighting }),
    [],
  )

  const addSplit = (): void => setRequest({ kind: 'split' })
  const isOver = hasFinished(plan.progress) || daysUntilRace(runner.raceYear, plan.now) < 0
  // At a spot, the hero card has the sighting button.
  const needsBar = !isOver && hero.kind !== 'at-spot'

  const actions: HeroLinks & HeroAnswers = {
    ...links,
    changeOrigin: () => setPickingStation(true),
    setOff: guarded((move) => trip.setOff(runner.id, move)),
    cancelTrip: guarded(trip.cancelTrip),
    arriveAt: guarded(trip.arriveAt),
    sawThemAt: guarded(sawThemAt),
    missedThemAt: guarded((spot) => trip.markMissed(runner.id, spot)),
  }

  return (
    <>
      <Screen
        scroll={false}
        header={
          <ScreenHeader
            title={runner.name}
            subtitle={paceWords(plan, format)}
            onBack={goBack}
            actions={<IconButton icon={Pencil} label="Edit runner" onPress={editRunner} />}
          />
        }
        footer={needsBar && <SightingBar plan={plan} />}
      >
        <SpotList plan={plan} onOpen={links.openSpot} onEdit={editSighting}>
          <FollowedPlanNotice runnerId={runner.id} onOpenPlan={openDayPlan} />
          <HeroCard plan={plan} actions={actions} />
          <SplitReminder plan={plan} onAddSplit={addSplit} />
          {hero.kind !== 'finished' && <AlertsOffNotice />}
          <ProgressCard plan={plan} onAddSplit={addSplit} />
          <SplitsCard plan={plan} onEdit={editSighting} />
          {!isOver && <RehearseCard />}
        </SpotList>
      </Screen>
      {isGuarding && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      <StationSheet open={isPickingStation} onClose={() => setPickingStation(false)} />
      <SightingSheet plan={plan} request={request} onClose={() => setRequest(null)} />
    </>
  )
}
