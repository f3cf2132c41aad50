import { Platform, type KeyboardTypeOptions } from 'react-native'

/** The number pads have no colon. These are the keyboards that show digits beside one. */
export const TIME_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
})
