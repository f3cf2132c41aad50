import Route from 'lucide-react-native/icons/route'
import { useState, type ReactNode } from 'react'
import { DayPlan } from '@/components/dayPlan/DayPlan'
import { DayPlanHeader } from '@/components/dayPlan/DayPlanHeader'
import { RunnersSheet } from '@/components/dayPlan/RunnersSheet'
import { OriginQuestion } from '@/components/origin/OriginQuestion'
import { StationSheet } from '@/components/origin/StationSheet'
import { Button, Card, EmptyState, Screen } from '@/components/shared'
import type { Chance } from '@/domain/dayPlan/day'
import { LIMITS } from '@/domain/records'
import { useSettledChoices } from '@/hooks/useDayChoices'
import { useSituation } from '@/hooks/usePlan'
import { useAppNavigation } from '@/navigation/routes'

export function DayPlanScreen(): ReactNode {
  const navigation = useAppNavigation()
  const { origin } = useSituation()
  const { entrants, planned } = useSettledChoices()
  const [sheet, setSheet] = useState<'station' | 'runners' | null>(null)
  const pickStation = (): void => setSheet('station')
  const pickRunners = (): void => setSheet('runners')
  const openSpot = ({ runner, spot }: Chance): void =>
    navigation.navigate('Spot', { runnerId: runner.id, spotId: spot.id })

  const whatIsMissing = (): ReactNode => {
    if (entrants.length === 0) {
      return (
        <EmptyState
          icon={Route}
          title="No one to plan for yet"
          message="Add a runner in the next race, and Cheerstop finds the stops where you'll see them most."
        >
          <Button label="Add runner" onPress={() => navigation.navigate('RunnerForm')} />
        </EmptyState>
      )
    }
    if (origin.kind === 'none') {
      return (
        <Card gap="md">
          <OriginQuestion reason={origin.reason} onSearch={pickStation} />
        </Card>
      )
    }
    return (
      <EmptyState
        icon={Route}
        title="Who do you most want to see?"
        message={`You follow ${entrants.length} runners. A day can be planned around up to ${LIMITS.plannedRunners} of them.`}
      >
        <Button label="Pick runners" onPress={pickRunners} />
      </EmptyState>
    )
  }

  return (
    <>
      {origin.kind === 'known' && planned.length > 0 ? (
        <DayPlan
          origin={origin}
          goBack={navigation.goBack}
          changeOrigin={pickStation}
          pickRunners={pickRunners}
          openSpot={openSpot}
          openDashboard={({ runner }) => navigation.popTo('Dashboard', { runnerId: runner.id })}
        />
      ) : (
        <Screen header={<DayPlanHeader onBack={navigation.goBack} />}>{whatIsMissing()}</Screen>
      )}
      <StationSheet open={sheet === 'station'} onClose={() => setSheet(null)} />
      {sheet === 'runners' && <RunnersSheet onClose={() => setSheet(null)} />}
    </>
  )
}
