import type { ReactNode } from 'react'
import { Screen, ScreenHeader, Wordmark } from '@/components/shared'
import { useIsWide } from '@/hooks/useIsWide'

export function RunnersScreen(): ReactNode {
  const isWide = useIsWide()
  return <Screen header={<ScreenHeader large title={isWide ? 'Runners' : <Wordmark />} />} />
}
