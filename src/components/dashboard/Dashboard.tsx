import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { FollowedPlanNotice } from '@/components/dayPlan/FollowedPlanNotice'
import { StationSheet } from '@/components/origin/StationSheet'
import { IconButton, Screen, ScreenHeader } from '@/components/shared'
import { SightingBar, SightingSheet, type SightingRequest } from '@/components/sightings'
import { hasFinished } from '@/domain/forecast'
import type { RunnerPlan } from '@/domain/plan'
import type { Sighting } from '@/domain/records'
import { daysUntilRace } from '@/domain/time'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import { useFormat } from '@/hooks/useFormat'
import { useScrolledPast } from '@/hooks/useScrolledPast'
import { useSightingActions } from '@/hooks/useSightingActions'
import { guarded } from '@/hooks/useTapGuard'
import { useTripActions } from '@/hooks/useTripActions'
import { NextStepCard } from './hero/NextStepCard'
import type { HeroAnswers, HeroLinks } from './hero/types'
import { ListHeading } from './ListHeading'
import { paceWords } from './planWords'
import { SpotList } from './SpotList'
import { UnderTheHero } from './UnderTheHero'

export interface DashboardLinks extends Omit<HeroLinks, 'changeOrigin'> {
  goBack: () => void
  editRunner: () => void
  openDayPlan: () => void
}

/** At a spot, the hero card has the sighting button. */
function needsBar({ hero, runner, progress, now }: RunnerPlan): boolean {
  const isOver = hasFinished(progress) || daysUntilRace(runner.raceYear, now) < 0
  return !isOver && hero.kind !== 'at-spot'
}

export function Dashboard({ plan, links }: { plan: RunnerPlan; links: DashboardLinks }): ReactNode {
  // The hero card answers first, and what lies around it follows a frame later.
  const settled = useAfterPaint(plan)
  // Out of sight, the card waits too, so that a tapped star answers first.
  const { isPast, onLayout, onScroll } = useScrolledPast()
  const heroPlan = isPast && settled ? settled : plan
  // The bar comes and goes a frame late, but a screen reader never meets two sighting buttons.
  const bar = settled && needsBar(settled) && (
    <View aria-hidden={!needsBar(plan)}>
      <SightingBar plan={settled} />
    </View>
  )
  const { runner } = plan
  // An edited goal shows at once.
  const headerPlan = settled?.runner === runner ? settled : plan
  const format = useFormat()
  const trip = useTripActions()
  const { sawThemAt } = useSightingActions(runner)
  const [isPickingStation, setPickingStation] = useState(false)
  const [request, setRequest] = useState<SightingRequest | null>(null)
  const editSighting = (sighting: Sighting): void => setRequest({ kind: 'edit', sighting })
  const addSplit = (): void => setRequest({ kind: 'split' })

  const actions: HeroLinks & HeroAnswers = {
    ...links,
    changeOrigin: () => setPickingStation(true),
    setOff: guarded((move) => trip.setOff(runner.id, move)),
    cancelTrip: guarded(trip.cancelTrip),
    arriveAt: guarded(trip.arriveAt),
    sawThemAt: guarded(sawThemAt),
    missedThemAt: guarded((move) => trip.markMissed(runner.id, move)),
  }

  return (
    <>
      <Screen
        scroll={false}
        header={
          <ScreenHeader
            title={runner.name}
            subtitle={paceWords(headerPlan, format)}
            onBack={links.goBack}
            actions={<IconButton icon={Pencil} label="Edit runner" onPress={links.editRunner} />}
          />
        }
        footer={bar}
      >
        <SpotList plan={settled} onOpen={links.openSpot} onEdit={editSighting} onScroll={onScroll}>
          <FollowedPlanNotice runnerId={runner.id} onOpenPlan={links.openDayPlan} />
          <View onLayout={onLayout}>
            <NextStepCard plan={heroPlan} actions={actions} />
          </View>
          {settled && <UnderTheHero plan={settled} onAddSplit={addSplit} onEdit={editSighting} />}
          {settled && <ListHeading plan={plan} />}
        </SpotList>
      </Screen>
      <StationSheet open={isPickingStation} onClose={() => setPickingStation(false)} />
      <SightingSheet plan={plan} request={request} onClose={() => setRequest(null)} />
    </>
  )
}
