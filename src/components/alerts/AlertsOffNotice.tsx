import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'
import { Notice } from '@/components/shared'
import { useIsRehearsing } from '@/hooks/useRehearsal'
import { useAlertStatus } from './useAlertStatus'

/** Says that no alert will reach a pocket, and how to mend that. Nothing while alerts work. */
export function AlertsOffNotice(): ReactNode {
  const status = useAlertStatus()
  const isRehearsing = useIsRehearsing()
  if (!status || status.isWorking || isRehearsing) return null
  const { title, message, action } = status
  return (
    <Notice variant="warning" icon={BellOff} message={`${title}. ${message}`} action={action} />
  )
}
