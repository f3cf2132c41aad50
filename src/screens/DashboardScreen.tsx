import type { ReactNode } from 'react'
import { Dashboard, type DashboardLinks } from '@/components/dashboard/Dashboard'
import { usePlan } from '@/hooks/usePlan'
import { useIsRehearsing } from '@/hooks/useRehearsal'
import { useAppNavigation, useParams } from '@/navigation/routes'
import { NotFound } from './DeadEnd'

export function DashboardScreen(): ReactNode {
  const navigation = useAppNavigation()
  const { runnerId } = useParams<'Dashboard'>()
  const plan = usePlan(runnerId)
  const links: DashboardLinks = {
    goBack: navigation.goBack,
    editRunner: () => navigation.navigate('RunnerForm', { runnerId }),
    openSpot: (spot) => navigation.navigate('Spot', { runnerId, spotId: spot.id }),
    openDayPlan: () => navigation.navigate('DayPlan'),
    openFinishGuide: () =>
      navigation.popTo('Tabs', { screen: 'RaceInfo', params: { section: 'finish' } }),
  }
  // A rehearsal starts and ends at the top of a fresh dashboard.
  const key = `${runnerId}:${useIsRehearsing()}`
  return plan ? <Dashboard key={key} plan={plan} links={links} /> : <NotFound what="runner" />
}
