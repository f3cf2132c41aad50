import Constants from 'expo-constants'
import { present } from '@/utils/lists'

export const appVersion = (): string => present(Constants.expoConfig?.version, "the app's version")
