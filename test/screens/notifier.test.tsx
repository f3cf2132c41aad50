// The adapter's calls go through the library's own code, down to the edge of its native module.
import * as Notifications from 'expo-notifications'
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types'
import nativeScheduler from 'expo-notifications/build/NotificationScheduler'
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync'
import { Platform } from 'react-native'
import { MINUTE, SECOND } from '@/domain/time'
import { notifier } from '@/services/notifier/notifier'
import { notificationCenter as phone } from '../standin/notificationCenter'

jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  __esModule: true,
  default: { scheduleNotificationAsync: jest.fn() },
}))

const isAndroid = Platform.OS === 'android'
const content = { id: 'maya:finish', title: 'Maya should be finishing', body: 'Due at 1:35 PM.' }
const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall

async function nativeCallFor(fireAt) {
  Notifications.scheduleNotificationAsync.mockImplementation(scheduleNotificationAsync)
  await notifier.schedule('maya', 'finish', fireAt, content)
  return nativeScheduler.scheduleNotificationAsync.mock.lastCall
}

it('schedules by instant, under its own id, with a sound', async () => {
  const timestamp = Date.now() + MINUTE
  expect(await nativeCallFor(timestamp)).toMatchObject([
    'maya:finish',
    { title: content.title, body: content.body, sound: true },
    { type: 'date', timestamp, channelId: 'race-day' },
  ])
})

it.each([-MINUTE, 0, SECOND])('sends no date for an alert that is %i ms away', async (away) => {
  const [, , trigger] = await nativeCallFor(Date.now() + away)
  expect(trigger).toEqual(isAndroid ? { type: 'channel', channelId: 'race-day' } : null)
})

it('lists what it scheduled, and cancels by runner', async () => {
  const fireAt = Date.now() + MINUTE
  await notifier.schedule('maya', 'finish', fireAt, content)
  await notifier.schedule('ben', 'finish', fireAt, { ...content, id: 'ben:finish' })
  await notifier.cancelForRunner('ben')
  expect(await notifier.pending()).toEqual([{ ...content, runnerId: 'maya', fireAt }])
})

it('makes a channel of high importance for the prompt, on Android alone', async () => {
  expect(await notifier.requestPermission()).toBe('granted')
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    isAndroid ? [['race-day', { importance: AndroidImportance.HIGH }]] : [],
  )
})

it("reads Android's muted channel as a refusal", async () => {
  phone.permission = 'granted'
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: AndroidImportance.NONE,
  })
  expect(await notifier.permission()).toBe(isAndroid ? 'denied' : 'granted')
})

it('has the system show alerts over the open app', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  })
})
