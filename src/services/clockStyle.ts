import { getCalendars } from 'expo-localization'

export type UsesHour12 = () => boolean

export const usesHour12: UsesHour12 = () => !getCalendars()[0].uses24hourClock
