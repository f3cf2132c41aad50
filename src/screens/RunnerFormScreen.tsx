import type { ReactNode } from 'react'
import { Screen, ScreenHeader } from '@/components/shared'
import { useAppNavigation } from '@/navigation/routes'

export function RunnerFormScreen(): ReactNode {
  const navigation = useAppNavigation()
  return <Screen header={<ScreenHeader title="Add runner" onClose={navigation.goBack} />} />
}
