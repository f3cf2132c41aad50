import type { ReactNode } from 'react'
import { Screen, ScreenHeader, Wordmark } from '@/components/shared'

export function RunnersScreen(): ReactNode {
  return <Screen header={<ScreenHeader title={<Wordmark />} />} />
}
