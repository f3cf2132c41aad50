import type { AlertKind, AlertWords, PendingAlert } from '@/domain/alerts/types'
import type { Instant } from '@/domain/time'
import type { Permission } from '../permission'

export interface Notifier {
  /** How many alerts the system holds for later. At 0, the app must be running to send each. */
  capacity: number
  permission: () => Promise<Permission>
  requestPermission: () => Promise<Permission>
  /** Replaces any pending alert with the same id. One that is due shows at once. */
  schedule: (
    runnerId: string,
    kind: AlertKind,
    fireAt: Instant,
    content: AlertWords & { id: string },
  ) => Promise<void>
  cancel: (id: string) => Promise<void>
  /** Also takes their alerts out of the tray. */
  cancelForRunner: (runnerId: string) => Promise<void>
  pending: () => Promise<PendingAlert[]>
  /** The runners whose alerts are in the tray. */
  runnersInTray: () => Promise<string[]>
  /** Reports each tap, and the one that started the app. Gives the way to stop. */
  watchTaps: (onTap: (runnerId: string) => void) => () => void
}
