import type { ReactNode } from 'react'
import { Screen, ScreenHeader } from '@/components/shared'
import { useAppNavigation } from '@/navigation/routes'

export function AboutScreen(): ReactNode {
  const navigation = useAppNavigation()
  return <Screen header={<ScreenHeader title="About" onBack={navigation.goBack} />} />
}
