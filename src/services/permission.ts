import type { PermissionResponse } from 'expo'

/** "askable" can still raise the system's prompt. "denied" can be changed only in its settings. */
export type Permission = 'granted' | 'askable' | 'denied'

export function toPermission({ status, canAskAgain }: PermissionResponse): Permission {
  if (status === 'granted') return 'granted'
  return canAskAgain ? 'askable' : 'denied'
}
