import Timer from 'lucide-react-native/icons/timer'
import type { ReactNode } from 'react'
import { AlertSettings } from '@/components/alerts/AlertSettings'
import { ALERT_ICONS } from '@/components/alerts/icons'
import { SectionLabel, ToggleRow } from '@/components/shared'
import { useSetting } from '@/hooks/useSetting'
import { MinutesRow } from './MinutesRow'

export function AlertSection(): ReactNode {
  const [finishAlert, setFinishAlert] = useSetting('finishAlert')
  return (
    <>
      <SectionLabel>Alerts</SectionLabel>
      <AlertSettings>
        <MinutesRow
          setting="leadMinutes"
          icon={Timer}
          title="Alert lead"
          subtitle="Your warning before it's time to leave."
        />
        <ToggleRow
          icon={ALERT_ICONS.finish}
          title="Finish alert"
          subtitle="Rings when a runner should be finishing."
          value={finishAlert}
          onChange={setFinishAlert}
        />
      </AlertSettings>
    </>
  )
}
