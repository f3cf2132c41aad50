import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import type { PendingAlert } from '@/domain/alerts/types'
import { SECOND, type Instant } from '@/domain/time'
import { toPermission, type Permission } from '../permission'
import type { Notifier } from './types'

const IOS_PENDING_LIMIT = 64
/** Android drops a date that has passed by the time it arrives, and iOS rejects it. */
const SOONEST_DATE = 2 * SECOND
const channelId = 'race-day'

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Without a sound, Android shows no banner over the open app.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Race-day alerts',
    description: 'When to leave, and when your runner should be finishing',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: [0, 400, 200, 400, 200, 400],
  })
}

/** Android can switch off an app's alerts, or just their channel, with the permission still held. */
async function toAlertPermission(
  response: Notifications.NotificationPermissionsStatus,
): Promise<Permission> {
  const permission = toPermission(response)
  if (Platform.OS !== 'android' || !response.granted) return permission
  const channel = await Notifications.getNotificationChannelAsync(channelId)
  const isMuted = channel?.importance === Notifications.AndroidImportance.NONE
  return permission === 'granted' && !isMuted ? 'granted' : 'denied'
}

function triggerFor(fireAt: Instant): Notifications.NotificationTriggerInput {
  // A channel alone means "now", as null does, but null would use Android's fallback channel.
  return fireAt < Date.now() + SOONEST_DATE
    ? { channelId }
    : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId }
}

/** The time is read from the data, because iOS turns a date trigger into a bare interval. */
function toAlert({ identifier, content }: Notifications.NotificationRequest): PendingAlert {
  return {
    id: identifier,
    runnerId: String(content.data?.runnerId ?? ''),
    fireAt: Number(content.data?.fireAt),
    title: content.title ?? '',
    body: content.body ?? '',
  }
}

async function pending(): Promise<PendingAlert[]> {
  return (await Notifications.getAllScheduledNotificationsAsync()).map(toAlert)
}

async function inTray(): Promise<PendingAlert[]> {
  const presented = await Notifications.getPresentedNotificationsAsync()
  // Android lists its own group summary too, and dismissing that would take the whole group.
  return presented.map(({ request }) => toAlert(request)).filter(({ runnerId }) => runnerId)
}

export const notifier: Notifier = {
  capacity: IOS_PENDING_LIMIT,

  permission: () => Notifications.getPermissionsAsync().then(toAlertPermission),

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await ensureChannel()
    const request = { ios: { allowAlert: true, allowSound: true } }
    return toAlertPermission(await Notifications.requestPermissionsAsync(request))
  },

  async schedule(runnerId, kind, fireAt, { id, title, body }) {
    await ensureChannel()
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        priority: 'high',
        interruptionLevel: 'timeSensitive',
        data: { runnerId, kind, fireAt },
      },
      trigger: triggerFor(fireAt),
    })
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async cancelForRunner(runnerId) {
    const theirs = (alerts: PendingAlert[]): string[] =>
      alerts.filter((alert) => alert.runnerId === runnerId).map(({ id }) => id)
    await Promise.all(theirs(await pending()).map(notifier.cancel))
    await Promise.all(
      theirs(await inTray()).map((id) => Notifications.dismissNotificationAsync(id)),
    )
  },

  pending,

  runnersInTray: async () => (await inTray()).map(({ runnerId }) => runnerId),

  watchTaps(onTap) {
    const report = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return
      Notifications.clearLastNotificationResponse()
      onTap(toAlert(response.notification.request).runnerId)
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report)
    report(Notifications.getLastNotificationResponse())
    return () => subscription.remove()
  },
}
