// The phone's side of the mocked expo-notifications: it holds alerts and fires them by the clock.
import * as Notifications from 'expo-notifications'

const ANSWERS = {
  askable: { status: 'undetermined', granted: false, canAskAgain: true },
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
}

const held = new Map()
const tray = new Map()
const fired = []

const summary = ({ content, at }) => ({ title: content.title, body: content.body, at })

function fire(request) {
  if (notificationCenter.permission !== 'granted') return
  tray.set(request.identifier, request)
  fired.push(request)
}

/** It keeps no timer, so that a test can count the app's. */
const caughtUp =
  (action) =>
  (...args) => {
    for (const request of held.values()) {
      if (request.at <= Date.now() && held.delete(request.identifier)) fire(request)
    }
    return action(...args)
  }

const REPLIES = {
  getPermissionsAsync: async () => ANSWERS[notificationCenter.permission],
  async requestPermissionsAsync() {
    if (notificationCenter.permission === 'askable') notificationCenter.permission = 'granted'
    return ANSWERS[notificationCenter.permission]
  },
  async scheduleNotificationAsync(request) {
    const { date } = request.trigger
    if (date <= Date.now()) throw new Error('The date has passed')
    if (date) held.set(request.identifier, { ...request, at: date })
    else fire({ ...request, at: Date.now() })
    return request.identifier
  },
  cancelScheduledNotificationAsync: async (id) => void held.delete(id),
  getAllScheduledNotificationsAsync: async () => [...held.values()],
  getPresentedNotificationsAsync: async () => [...tray.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (id) => void tray.delete(id),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
}

export const notificationCenter = {
  permission: 'askable' as keyof typeof ANSWERS,
  pending: caughtUp(() => [...held.values()].sort((a, b) => a.at - b.at).map(summary)),
  fired: caughtUp(() => fired.map(summary)),
  tray: caughtUp(() => [...tray.values()]),

  reset() {
    held.clear()
    tray.clear()
    fired.length = 0
    notificationCenter.permission = 'askable'
    for (const [name, reply] of Object.entries(REPLIES)) {
      Notifications[name].mockReset().mockImplementation(caughtUp(reply))
    }
  },
}
