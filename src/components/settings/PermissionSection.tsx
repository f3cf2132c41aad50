import Bell from 'lucide-react-native/icons/bell'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import type { ReactNode } from 'react'
import { GroupedCard, SectionLabel } from '@/components/shared'
import { useAlertAccess } from '@/hooks/useAlertAccess'
import { useLocationAccess } from '@/hooks/useLocation'
import { useSystemSettings } from '@/hooks/useSystemSettings'
import { Footnote } from './Footnote'
import { PermissionRow } from './PermissionRow'

export function PermissionSection(): ReactNode {
  const location = useLocationAccess()
  const alerts = useAlertAccess()
  const { openApp } = useSystemSettings()
  return (
    <>
      <SectionLabel>Permissions</SectionLabel>
      <GroupedCard>
        <PermissionRow
          icon={LocateFixed}
          title="Location"
          reason="Finds your nearest station."
          access={location}
        />
        <PermissionRow
          icon={Bell}
          title="Notifications"
          reason="Lets your alerts ring."
          access={alerts}
        />
        {!openApp && (
          <Footnote>
            To change these, open the site settings beside your browser&apos;s address bar, then
            reload.
          </Footnote>
        )}
      </GroupedCard>
    </>
  )
}
