import { useCallback, type ReactNode } from 'react'
import { Dashboard } from '@/components/dashboard/Dashboard'
import type { Spot } from '@/domain/atlas'
import { usePlan } from '@/hooks/usePlan'
import { useAppNavigation, useParams } from '@/navigation/routes'
import { NotFound } from './DeadEnd'

export function DashboardScreen(): ReactNode {
  const navigation = useAppNavigation()
  const { runnerId } = useParams<'Dashboard'>()
  const plan = usePlan(runnerId)
  const openSpot = useCallback(
    (spot: Spot) => navigation.navigate('Spot', { runnerId, spotId: spot.id }),
    [navigation, runnerId],
  )

  if (!plan) return <NotFound what="runner" />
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
