export { appVersion as useAppVersion } from '@/services/appVersion'
