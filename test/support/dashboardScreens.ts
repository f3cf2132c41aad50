import { act, screen } from '@testing-library/react-native'
import * as Location from 'expo-location'
import { AppState } from 'react-native'
import { storage } from '@/services/storage'
import { launchApp, wait } from '../setup/harness'
import { someData } from './raceDay'

export const openDashboard = (now, data = someData()) =>
  launchApp({ data, now, route: ['Dashboard', { runnerId: 'maya' }] })

/** Closes the app and opens it again, with only what it saved. */
export async function restart(now) {
  const saved = await storage.read()
  screen.unmount()
  await openDashboard(now, saved)
}

export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen()

export const buttons = (name) => screen.queryAllByRole('button', { name })

/** The hero card as a screen reader speaks it. */
export const expectSentence = (name) =>
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen()

/** What a screen reader says of a spot's row. */
export const rowOf = (name) =>
  screen.getByRole('button', { name: new RegExp(`^${name}, Mile`) }).props.accessibilityLabel

export function answerLocationWith(status) {
  const answer = { status, canAskAgain: status !== 'denied' }
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(answer)
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(answer)
}

export async function moveTo({ lat, lng }) {
  const [, report] = jest.mocked(Location.watchPositionAsync).mock.lastCall
  const coords = { latitude: lat, longitude: lng, accuracy: 10 }
  act(() => report({ coords, timestamp: Date.now() }))
  await wait()
}

export async function setAppState(state) {
  AppState.currentState = state
  const listeners = jest.mocked(AppState.addEventListener).mock.calls
  act(() => listeners.forEach(([event, listener]) => event === 'change' && listener(state)))
  await wait()
}
