import { useAlertAccess } from '@/hooks/useAlertAccess'
import type { Action } from '@/hooks/useFeedback'
import { useSystemSettings } from '@/hooks/useSystemSettings'

interface AlertStatus {
  isWorking: boolean
  title: string
  message: string
  /** The way to turn alerts on, where the app has one. */
  action?: Action
}

/** What the spectator can count on, in words. Null until the system has answered. */
export function useAlertStatus(): AlertStatus | null {
  const { permission, request, worksWhenClosed, isStuck } = useAlertAccess()
  const { openApp } = useSystemSettings()
  const off = {
    isWorking: false,
    title: 'Alerts are off',
    message: `None will come while ${worksWhenClosed ? 'the app is closed' : 'this page is hidden or closed'}.`,
  }
  const turnOn = (onPress: () => void): AlertStatus => ({
    ...off,
    action: { label: 'Turn on', onPress },
  })

  switch (permission) {
    case null:
      return null
    case 'askable':
      return turnOn(() => void request())
    case 'denied':
      return openApp
        ? turnOn(openApp)
        : {
            ...off,
            message:
              'None will come while this page is hidden or closed. Allow its notifications in your browser.',
          }
    case 'granted':
      if (isStuck) {
        const message = 'Cheerstop tries again each minute. Keep it open for now.'
        return { isWorking: false, title: "Couldn't set your alerts", message }
      }
      return {
        isWorking: true,
        title: 'Alerts are on',
        message: worksWhenClosed
          ? 'They come with the app closed, and need no signal.'
          : 'They come only while this page is open. On a phone, keep it in view.',
      }
  }
}
