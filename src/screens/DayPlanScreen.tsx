import type { ReactNode } from 'react'
import { Screen, ScreenHeader } from '@/components/shared'
import { useAppNavigation } from '@/navigation/routes'

export function DayPlanScreen(): ReactNode {
  const navigation = useAppNavigation()
  return <Screen header={<ScreenHeader title="Plan my day" onBack={navigation.goBack} />} />
}
