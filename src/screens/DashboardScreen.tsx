import type { ReactNode } from 'react'
import { Screen, ScreenHeader } from '@/components/shared'
import { useAppNavigation } from '@/navigation/routes'

export function DashboardScreen(): ReactNode {
  const navigation = useAppNavigation()
  return <Screen header={<ScreenHeader title="Runner" onBack={navigation.goBack} />} />
}
