import AsyncStorage from '@react-native-async-storage/async-storage'
import { newId } from './ids'

const PREFIX = 'cheerstop/'
const DATA_KEY = `${PREFIX}data`

export const storage = {
  read: (): Promise<string | null> => AsyncStorage.getItem(DATA_KEY),

  write: (text: string): Promise<void> => AsyncStorage.setItem(DATA_KEY, text),

  /** Keeps text that could not be read in full, where no save will touch it. */
  setAside: (text: string): Promise<void> =>
    AsyncStorage.setItem(`${PREFIX}set-aside/${newId()}`, text),

  async erase(): Promise<void> {
    const keys = await AsyncStorage.getAllKeys()
    await Promise.all(
      keys.filter((key) => key.startsWith(PREFIX)).map((key) => AsyncStorage.removeItem(key)),
    )
  },
}
