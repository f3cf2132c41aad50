import type { ReactNode } from 'react'
import { Screen, ScreenHeader } from '@/components/shared'

export function SettingsScreen(): ReactNode {
  return <Screen header={<ScreenHeader large title="Settings" />} />
}
