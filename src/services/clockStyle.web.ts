// expo-localization reports no clock style on the web.
import type { UsesHour12 } from './clockStyle'

export const usesHour12: UsesHour12 = () =>
  new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12 === true
