import type { ReactNode } from 'react'
import { Screen, ScreenHeader } from '@/components/shared'

export function RaceInfoScreen(): ReactNode {
  return <Screen header={<ScreenHeader large title="Race info" />} />
}
