import ArrowRight from 'lucide-react-native/icons/arrow-right'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Users from 'lucide-react-native/icons/users'
import { useState, type ReactNode } from 'react'
import { OriginLink } from '@/components/origin/OriginLink'
import {
  Button,
  ChoiceGroup,
  GroupedCard,
  ListRow,
  Screen,
  Text,
  type Choice,
} from '@/components/shared'
import type { Chance } from '@/domain/dayPlan/day'
import { choicesWords, planHeadline, stopCountWords } from '@/domain/dayPlan/words'
import type { Origin } from '@/domain/origin'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import { useSettledChoices } from '@/hooks/useDayChoices'
import { useFollowActions } from '@/hooks/useFollowedPlan'
import { useShownPlan, type PlanView } from '@/hooks/useShownPlan'
import { ChoicesSheet } from './ChoicesSheet'
import { DayPlanHeader } from './DayPlanHeader'
import { LostStops } from './FollowedPlanNotice'
import { PlanNotices } from './PlanNotices'
import { PlanSummary } from './PlanSummary'
import { ShareSheet } from './ShareSheet'
import { Timeline } from './Timeline'

const VIEWS: readonly Choice<PlanView>[] = [
  { value: 'followed', label: 'Your plan' },
  { value: 'best', label: 'Best from here' },
]

const SEARCHING = 'Planning…'

interface DayPlanProps {
  origin: Origin
  goBack: () => void
  changeOrigin: () => void
  pickRunners: () => void
  openSpot: (chance: Chance) => void
  openDashboard: (chance: Chance) => void
}

export function DayPlan({
  origin,
  goBack,
  changeOrigin,
  pickRunners,
  openSpot,
  openDashboard,
}: DayPlanProps): ReactNode {
  const { choices, entrants, planned, mustPick, isBehind } = useSettledChoices()
  const { view, plan, best, followed, isSearching, canCompare, show } = useShownPlan(choices)
  const { follow, drop } = useFollowActions()
  const [sheet, setSheet] = useState<'choices' | 'share' | null>(null)
  const hasPainted = useAfterPaint(true)
  const closeSheet = (): void => setSheet(null)

  const next = plan?.stops[0]?.chances[0]
  const refusals = best?.refusals ?? []
  const name = view === 'followed' ? 'Following' : 'Best plan'
  const status = next ? `${name} · ${stopCountWords(plan)}` : name
  const footer =
    next &&
    (view === 'followed' ? (
      <Button
        variant="ink"
        label={`Next: ${next.runner.name} at ${next.spot.name}`}
        trailingIcon={ArrowRight}
        onPress={() => openDashboard(next)}
      />
    ) : (
      <Button
        label="Follow this plan"
        disabled={isSearching || isBehind}
        onPress={() => {
          follow(plan)
          show('followed')
        }}
      />
    ))

  return (
    <>
      <Screen
        header={<DayPlanHeader onBack={goBack} onShare={next && (() => setSheet('share'))} />}
        footer={footer}
      >
        <LostStops lost={followed?.lost ?? []} />
        {canCompare && (
          <ChoiceGroup
            label="Plan to show"
            variant="segmented"
            choices={VIEWS}
            value={view}
            onChange={show}
          />
        )}
        <PlanSummary
          plan={plan}
          status={view === 'best' && isSearching ? SEARCHING : status}
          advice={
            best?.hasChances
              ? 'Your choices rule out every spot you can reach. Loosen one to get a plan.'
              : 'No spot is left that you can reach in time. Meet them after the finish.'
          }
        >
          <OriginLink origin={origin} onPress={changeOrigin} />
        </PlanSummary>
        <GroupedCard>
          {mustPick && (
            <ListRow
              icon={Users}
              title="Runners to see"
              subtitle={`${planned.length} of ${entrants.length}`}
              onPress={pickRunners}
            />
          )}
          <ListRow
            icon={SlidersHorizontal}
            title="Your choices"
            subtitle={choicesWords(choices)}
            onPress={() => setSheet('choices')}
          />
        </GroupedCard>
        {plan === best && <PlanNotices refusals={refusals} stepFree={choices.stepFree} />}
        {hasPainted && next && (
          <>
            <Timeline stops={plan.stops} onOpen={openSpot} />
            <Text variant="caption" tone="quiet" align="center">
              Tap “I saw them pass here” at each stop. Later leave times count on it, and move with
              their real pace.
            </Text>
          </>
        )}
        {followed && <Button variant="outline" label="Drop your plan" onPress={drop} />}
      </Screen>
      {sheet === 'choices' && (
        <ChoicesSheet
          outcome={best && !isSearching ? planHeadline(best) : SEARCHING}
          refusals={refusals}
          onClose={closeSheet}
        />
      )}
      {sheet === 'share' && plan && <ShareSheet plan={plan} onClose={closeSheet} />}
    </>
  )
}
