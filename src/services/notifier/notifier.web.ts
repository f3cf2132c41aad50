// A browser holds nothing for later, so the open page sends each alert as it falls due.
import type { Permission } from '../permission'
import type { Notifier } from './types'

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  default: 'askable',
  denied: 'denied',
}

// Safari on an iPhone has no notifications for a page.
const isSupported = 'Notification' in window
const tray = new Map<Notification, string>()
const tapListeners = new Set<(runnerId: string) => void>()

function close(notification: Notification): void {
  tray.delete(notification)
  notification.close()
}

export const notifier: Notifier = {
  capacity: 0,

  permission: async () => (isSupported ? PERMISSIONS[Notification.permission] : 'denied'),

  requestPermission: async () =>
    isSupported ? PERMISSIONS[await Notification.requestPermission()] : 'denied',

  async schedule(runnerId, _kind, _fireAt, { id, title, body }) {
    // Two open tabs send the same tag, and so make one notification.
    const notification = new Notification(title, {
      body,
      tag: `${id}:${title}`,
      icon: '/icons/icon-192.png',
      requireInteraction: true,
    })
    tray.set(notification, runnerId)
    notification.onclose = () => tray.delete(notification)
    notification.onclick = () => {
      window.focus()
      close(notification)
      for (const onTap of tapListeners) onTap(runnerId)
    }
  },

  async cancel(id) {
    for (const notification of tray.keys()) {
      if (notification.tag.startsWith(`${id}:`)) close(notification)
    }
  },

  async cancelForRunner(runnerId) {
    for (const [notification, owner] of tray) if (owner === runnerId) close(notification)
  },

  pending: async () => [],

  runnersInTray: async () => [...tray.values()],

  watchTaps(onTap) {
    tapListeners.add(onTap)
    return () => void tapListeners.delete(onTap)
  },
}
