import UserX from 'lucide-react-native/icons/user-x'
import { useCallback, type ReactNode } from 'react'
import { Dashboard } from '@/components/dashboard/Dashboard'
import { Button, EmptyState, Screen, ScreenHeader } from '@/components/shared'
import type { Spot } from '@/domain/atlas'
import { usePlan } from '@/hooks/usePlan'
import { useAppNavigation, useParams } from '@/navigation/routes'

export function DashboardScreen(): ReactNode {
  const navigation = useAppNavigation()
  const { runnerId } = useParams<'Dashboard'>()
  const plan = usePlan(runnerId)
  const openSpot = useCallback(
    (spot: Spot) => navigation.navigate('Spot', { runnerId, spotId: spot.id }),
    [navigation, runnerId],
  )

  if (!plan) {
    return (
      <Screen header={<ScreenHeader title="Runner" onBack={navigation.goBack} />}>
        <EmptyState
          icon={UserX}
          title="This runner isn't here"
          message="They were deleted, or added on another phone."
        >
          <Button
            label="See your runners"
            onPress={() => navigation.popTo('Tabs', { screen: 'Runners' })}
          />
        </EmptyState>
      </Screen>
    )
  }
  return (
    <Dashboard
      key={runnerId}
      plan={plan}
      goBack={navigation.goBack}
      editRunner={() => navigation.navigate('RunnerForm', { runnerId })}
      openDayPlan={() => navigation.navigate('DayPlan')}
      openSpot={openSpot}
      openFinishGuide={() =>
        navigation.popTo('Tabs', { screen: 'RaceInfo', params: { section: 'finish' } })
      }
    />
  )
}
