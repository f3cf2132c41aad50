// The shape of each library that needs a phone. What they answer is set in freshPhone.ts.
const mockFunctions = (...names: string[]) =>
  Object.fromEntries(names.map((name) => [name, jest.fn()]))

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: mockFunctions('open'),
}))
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheet'))
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  Polygon: 'Polygon',
}))
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    expoConfig: {
      version: '1.0.0',
      android: { package: 'app.cheerstop' },
      extra: { hasMapsKey: false },
    },
  },
}))
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }))
jest.mock('expo-splash-screen', () => mockFunctions('preventAutoHideAsync', 'hide'))
jest.mock('expo-system-ui', () => mockFunctions('setBackgroundColorAsync'))
jest.mock('expo-clipboard', () => mockFunctions('setStringAsync'))
jest.mock('expo-crypto', () => mockFunctions('randomUUID'))
jest.mock('expo-localization', () => mockFunctions('getCalendars'))
jest.mock('expo-web-browser', () => mockFunctions('openBrowserAsync'))
jest.mock('expo-network', () =>
  mockFunctions('useNetworkState', 'getNetworkStateAsync', 'addNetworkStateListener'),
)
jest.mock('expo-haptics', () => ({
  ...mockFunctions('notificationAsync'),
  NotificationFeedbackType: { Success: 'success' },
}))
jest.mock('expo-intent-launcher', () => ({
  ...mockFunctions('startActivityAsync'),
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
}))
jest.mock('expo-location', () => ({
  ...mockFunctions(
    'getForegroundPermissionsAsync',
    'requestForegroundPermissionsAsync',
    'watchPositionAsync',
  ),
  Accuracy: { High: 4 },
}))
jest.mock('expo-notifications', () => ({
  ...mockFunctions(
    'setNotificationHandler',
    'setNotificationChannelAsync',
    'getNotificationChannelAsync',
    'getPermissionsAsync',
    'requestPermissionsAsync',
    'scheduleNotificationAsync',
    'cancelScheduledNotificationAsync',
    'getAllScheduledNotificationsAsync',
    'getPresentedNotificationsAsync',
    'dismissNotificationAsync',
    'addNotificationResponseReceivedListener',
    'getLastNotificationResponse',
    'clearLastNotificationResponse',
  ),
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
}))
