// expo-location's web watch goes silent when the browser's watch id differs from its own.
import type { Permission } from '../permission'
import { toPosition, type Locator } from './types'

export const locator: Locator = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' })
    return state === 'prompt' ? 'askable' : state
  },

  requestPermission: () =>
    new Promise<Permission>((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        // The wait starts once the prompt is answered, and only the answer is wanted here.
        { timeout: 1000 },
      )
    }),

  watch(onPosition) {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => onPosition(toPosition(coords)),
      null,
      { enableHighAccuracy: true },
    )
    return () => navigator.geolocation.clearWatch(id)
  },
}
