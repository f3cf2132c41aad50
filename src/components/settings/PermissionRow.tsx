import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { Badge, ListRow, Row, Text, type Surface } from '@/components/shared'
import { useFeedback, type Action } from '@/hooks/useFeedback'
import type { Access, Permission } from '@/hooks/useLocation'
import { useSystemSettings } from '@/hooks/useSystemSettings'
import { useIsCramped } from '@/hooks/useTextRoom'

const STATES: Record<Permission, { label: string; variant: Surface }> = {
  granted: { label: 'Allowed', variant: 'tint' },
  askable: { label: 'Off', variant: 'quiet' },
  denied: { label: 'Blocked', variant: 'warning' },
}

interface PermissionRowProps {
  icon: LucideIcon
  title: string
  reason: string
  access: Access
}

/** A permission's state, and the way to change it where the app has one. */
export function PermissionRow({
  icon,
  title,
  reason,
  access: { permission, request },
}: PermissionRowProps): ReactNode {
  const { openApp } = useSystemSettings()
  const { toast } = useFeedback()
  const isCramped = useIsCramped()
  if (!permission) return <ListRow icon={icon} title={title} subtitle={reason} />

  const ask = (): void =>
    void request().catch(() => toast({ message: "Couldn't ask for permission. Try again." }))
  const action: Action | null =
    permission === 'askable'
      ? { label: `Allow ${title.toLowerCase()}`, onPress: ask }
      : openApp && { label: 'Change in phone settings', onPress: openApp }
  const badge = <Badge {...STATES[permission]} />
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={reason}
      trailing={!isCramped && badge}
      onPress={action?.onPress}
    >
      {isCramped && <Row>{badge}</Row>}
      {action && (
        <Text variant="control" tone="accent">
          {action.label}
        </Text>
      )}
    </ListRow>
  )
}
