import Share from 'lucide-react-native/icons/share'
import { type ReactNode } from 'react'
import { SpotMap } from '@/components/map'
import { AfterPaint, Card, IconButton, Screen, ScreenHeader } from '@/components/shared'
import {
  GettingThere,
  SpotActions,
  SpotButtons,
  SpotTimes,
  StationCard,
  Tips,
} from '@/components/spot'
import { stationById } from '@/data/stations'
import { runnerNote } from '@/domain/directions/runnerNote'
import type { RunnerPlan } from '@/domain/plan'
import type { SpotPlan } from '@/domain/spotPlan'
import { useFormat } from '@/hooks/useFormat'
import { useOutside } from '@/hooks/useOutside'
import { usePlan } from '@/hooks/usePlan'
import { useAppNavigation, useParams } from '@/navigation/routes'
import { present } from '@/utils/lists'
import { NotFound } from './DeadEnd'

export function SpotScreen(): ReactNode {
  const { runnerId, spotId } = useParams<'Spot'>()
  const plan = usePlan(runnerId)
  if (!plan) return <NotFound what="runner" />
  // A trip under way keeps the steps that it set off with.
  const underWay = plan.hero.kind === 'on-the-way' ? [plan.hero.target] : []
  const spotPlan = [...underWay, ...plan.spots].find(({ spot }) => spot.id === spotId)
  return spotPlan ? (
    <SpotDetail key={spotId} plan={plan} spotPlan={spotPlan} />
  ) : (
    <NotFound what="spot" />
  )
}

function SpotDetail({ plan, spotPlan }: { plan: RunnerPlan; spotPlan: SpotPlan }): ReactNode {
  const navigation = useAppNavigation()
  const format = useFormat()
  const { share } = useOutside()
  const { runner } = plan
  const { spot } = spotPlan
  const station = present(stationById(spot.stationId), `station of ${spot.id}`)
  const tellRunner = (): void => share(runnerNote([spot], runner.bibColor, format))
  return (
    <Screen
      header={
        <ScreenHeader
          title={spot.name}
          subtitle={`Spot ${spot.order} of ${plan.spots.length} · ${format.courseMark(spot.courseMeters)} · ${spot.borough}`}
          onBack={navigation.goBack}
          actions={<IconButton icon={Share} label="Share this spot" onPress={tellRunner} />}
        />
      }
      footer={<SpotButtons runner={runner} spot={spot} station={station} />}
    >
      <Card flush>
        <SpotMap spot={spot} raceYear={runner.raceYear} bibColor={runner.bibColor} />
        <SpotTimes spotPlan={spotPlan} runner={runner} now={plan.now} />
      </Card>
      <AfterPaint>
        <GettingThere spotPlan={spotPlan} station={station} bibColor={runner.bibColor} />
        <SpotActions plan={plan} spotPlan={spotPlan} onTell={tellRunner} />
        <StationCard station={station} />
        <Tips spot={spot} bibColor={runner.bibColor} />
      </AfterPaint>
    </Screen>
  )
}
