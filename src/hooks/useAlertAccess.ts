import { useStore } from 'zustand'
import { notifier } from '@/services/notifier/notifier'
import type { Permission } from '@/services/permission'
import { reconciler } from '@/stores/alertStore'

interface AlertAccess {
  /** Null until the system has answered. */
  permission: Permission | null
  request: () => Promise<Permission>
  /** False in a browser, where the page must stay open. */
  worksWhenClosed: boolean
  /** The system keeps refusing to set some alert. */
  isStuck: boolean
}

const request = (): Promise<Permission> => reconciler.requestPermission()

export function useAlertAccess(): AlertAccess {
  return {
    permission: useStore(reconciler.store, ({ permission }) => permission),
    request,
    worksWhenClosed: notifier.capacity > 0,
    isStuck: useStore(reconciler.store, ({ isStuck }) => isStuck),
  }
}
