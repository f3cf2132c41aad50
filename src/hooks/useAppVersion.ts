import { appVersion } from '@/services/appVersion'

export function useAppVersion(): string {
  return appVersion()
}
