import { fireEvent, screen } from '@testing-library/react-native'
import { fromStoredText } from '@/domain/storedData'
import { navigationRef } from '@/navigation/routes'
import { storage } from '@/services/storage'
import { wait } from '../setup/harness'

export async function enter(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await wait()
}

/** What a restart would find. */
export const stored = async () => fromStoredText(await storage.read()).data

export const openScreen = () => navigationRef.getCurrentRoute().name
