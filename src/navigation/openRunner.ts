import { navigationRef } from './routes'

/** Opens a runner's dashboard from outside the screens. At a cold start it waits for them. */
export function openRunner(runnerId: string): void {
  const open = (): void => navigationRef.navigate('Dashboard', { runnerId })
  if (navigationRef.isReady()) return open()
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting()
    open()
  })
}
