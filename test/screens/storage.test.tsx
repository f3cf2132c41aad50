import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { toStoredText } from '@/domain/storedData'
import { launchApp, tap } from '../setup/harness'
import { expectText, openDashboard } from '../support/dashboardScreens'
import { aRunner, JANUARY, someData } from '../support/raceDay'
import { stored } from '../support/runnerForm'

const text = toStoredText(
  someData({ runners: [aRunner(), aRunner({ id: 'jonas', name: 'Jonas' })] }),
)

async function everythingStored() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  return pairs.map(([, value]) => value)
}

it.each([
  ['cut short', text.slice(0, text.indexOf('Jonas')), 'Some saved data was damaged'],
  ['the wrong shape', text.replace('"Jonas"', '7'), 'Some saved data was damaged'],
  ['newer', text.replace('"version":1', '"version":9'), 'Your data is from a newer Cheerstop'],
])('opens data that is %s, says so and keeps the original', async (_kind, data, notice) => {
  await launchApp({ data, now: JANUARY })
  expectText(notice)
  expectText('Maya')
  expect(await everythingStored()).toContain(data)
  await tap('OK')
  expect(screen.queryByText(notice)).toBeNull()
})

it('says that a read failed, and opens the data on a second try', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Locked'))
  await launchApp({ data: text, now: JANUARY })
  expectText("Couldn't open your saved data")
  expect(await everythingStored()).toEqual([text])
  await tap('Try again')
  expectText('Jonas')
})

it('says that a save failed, and saves on a second try', async () => {
  await openDashboard(JANUARY)
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'))
  await tap('Stop at Sunset Park', 'checkbox')
  expectText("Couldn't save your last change")
  await tap('Try again')
  expect((await stored()).stops).toEqual([{ runnerId: 'maya', spotId: 'sunset-park' }])
  expect(screen.queryByText("Couldn't save your last change")).toBeNull()
})
