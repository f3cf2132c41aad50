import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { LiveSnapshotProvider } from '@/components/shared'
import { Shell } from '@/components/shell/Shell'
import type { UserData } from '@/domain/records'
import { toStoredText } from '@/domain/storedData'
import type { Instant } from '@/domain/time'
import { navigationRef, type StackParams } from '@/navigation/routes'
import { storage } from '@/services/storage'
import { tick } from '@/stores/clockStore'
import { useDeviceStore } from '@/stores/deviceStore'
import { endRehearsal } from '@/stores/rehearsal'
import { keeper } from '@/stores/userDataStore'
import { App } from '../../App'

interface Launch {
  /** What storage holds, as data or as raw text. Leave it out for a fresh install. */
  data?: UserData | string
  now?: Instant
  route?: [name: keyof StackParams, params?: object]
}

/** Moves the clock on, and lets timers, promises, renders and the frame after them settle. */
export async function wait(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds))
  await act(() => jest.advanceTimersByTimeAsync(0))
}

/** Starts the whole app, as a cold launch does. */
export async function launchApp({ data, now = Date.now(), route }: Launch = {}) {
  jest.setSystemTime(now)
  endRehearsal()
  tick()
  await keeper.erase()
  keeper.store.setState(keeper.store.getInitialState())
  useDeviceStore.setState(useDeviceStore.getInitialState())
  if (data !== undefined) await storage.write(typeof data === 'string' ? data : toStoredText(data))
  render(<App />)
  await wait()
  if (route) act(() => navigationRef.navigate(...route))
  await wait()
}

/** Renders one part with the theme, sheets, dialogs and toasts around it. */
export const renderInShell = (part: ReactElement) =>
  render(part, {
    wrapper: ({ children }) => (
      <Shell>
        <LiveSnapshotProvider>{children}</LiveSnapshotProvider>
      </Shell>
    ),
  })

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await wait()
}

/** Chooses a time in a TimeField, through either phone's picker. */
export async function pickTime(label: string, at: Instant) {
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText(label), 'valueChange', {}, new Date(at))
  } else {
    await tap(new RegExp(`^${label}, `))
    const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall
    act(() => onValueChange({}, new Date(at)))
  }
  await wait()
}
