// Each screen test starts on the same phone: online, with a 12-hour clock, empty storage and no
// permission granted, at a set time.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { setStringAsync } from 'expo-clipboard'
import { randomUUID } from 'expo-crypto'
import { getCalendars } from 'expo-localization'
import * as Location from 'expo-location'
import * as Network from 'expo-network'
import { useFeedbackStore } from '@/stores/feedbackStore'
import { notificationCenter } from '../standin/notificationCenter'

const RACE_MORNING = Date.parse('2027-11-07T10:43-05:00')
const NOT_ASKED = { status: 'undetermined', granted: false, canAskAgain: true }
const GRANTED = { status: 'granted', granted: true, canAskAgain: true }
const ONLINE = { isConnected: true, isInternetReachable: true }

const subscription = () => ({ remove: jest.fn() })
const answer = (mock, reply) => mock.mockReset().mockImplementation(reply)

function answerAsANewPhone() {
  let ids = 0
  answer(randomUUID, () => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`)
  answer(getCalendars, () => [{ uses24hourClock: false }])
  answer(setStringAsync, async () => true)
  answer(Location.getForegroundPermissionsAsync, async () => NOT_ASKED)
  answer(Location.requestForegroundPermissionsAsync, async () => GRANTED)
  answer(Location.watchPositionAsync, async () => subscription())
  answer(Network.useNetworkState, () => ONLINE)
  answer(Network.getNetworkStateAsync, async () => ONLINE)
  answer(Network.addNetworkStateListener, subscription)
  notificationCenter.reset()
}

// Some stores ask the phone as they are imported.
answerAsANewPhone()

beforeEach(async () => {
  await AsyncStorage.clear()
  // The preset's frames are timers of no length, so that waiting for one does not move the clock.
  jest.useFakeTimers({
    now: RACE_MORNING,
    doNotFake: ['requestAnimationFrame', 'cancelAnimationFrame'],
  })
  jest.clearAllMocks()
  answerAsANewPhone()
  useFeedbackStore.setState(useFeedbackStore.getInitialState())
})
