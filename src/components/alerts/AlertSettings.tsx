import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import Send from 'lucide-react-native/icons/send'
import type { ReactNode } from 'react'
import { Button, GroupedCard, IconTile, ListRow } from '@/components/shared'
import { useUpcomingAlerts } from '@/hooks/useAlerts'
import { useSystemSettings } from '@/hooks/useSystemSettings'
import { UpcomingAlerts } from './UpcomingAlerts'
import { useAlertStatus } from './useAlertStatus'

interface AlertSettingsProps {
  /** More rows for the first card, such as the alert lead and the finish alert's switch. */
  children?: ReactNode
}

/** Two cards: whether alerts work, with a test, and the upcoming ones. The parent heads the first. */
export function AlertSettings({ children }: AlertSettingsProps): ReactNode {
  const status = useAlertStatus()
  const { openExactAlarms } = useSystemSettings()
  const { upcoming, sendTest } = useUpcomingAlerts()
  return (
    <>
      <GroupedCard>
        {status && (
          <ListRow
            leading={
              status.isWorking ? (
                <IconTile icon={Bell} />
              ) : (
                <IconTile icon={BellOff} variant="warning" />
              )
            }
            title={status.title}
            subtitle={status.message}
            trailing={status.action && <Button compact {...status.action} />}
          />
        )}
        {openExactAlarms && (
          <ListRow
            icon={AlarmClock}
            title="Get alerts on the minute"
            subtitle="Allow “Alarms & reminders,” or Android may hold an alert until it's too late."
            onPress={openExactAlarms}
          />
        )}
        {children}
        <ListRow icon={Send} title="Send a test alert" trailing={null} onPress={sendTest} />
      </GroupedCard>
      <UpcomingAlerts alerts={upcoming} />
    </>
  )
}
