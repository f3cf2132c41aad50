import { useEffect } from 'react'
import { useStore } from 'zustand'
import { atlas } from '@/data/atlas'
import { withFix, withoutFix } from '@/domain/edits/whereabouts'
import type { LocationStatus } from '@/domain/situation'
import { SECOND } from '@/domain/time'
import { locator } from '@/services/location/locator'
import type { Permission } from '@/services/permission'
import { useDeviceStore } from '@/stores/deviceStore'
import { keeper } from '@/stores/userDataStore'
import { useInForeground } from './useInForeground'

export type { Permission }

export interface Access {
  /** Null until the system has answered. */
  permission: Permission | null
  request: () => Promise<Permission>
}

/** After this long without a position, the app asks for a starting station. */
const PATIENCE = 8 * SECOND
/** "Approximate location" is kilometers off, and would name the wrong station. */
const ROUGHEST_METERS = 500

function notePermission(locationPermission: Permission): Permission {
  useDeviceStore.setState({ locationPermission })
  if (locationPermission !== 'granted') {
    useDeviceStore.setState({ locationStatus: 'off' })
    keeper.change(withoutFix)
  }
  return locationPermission
}

function watchPosition(): () => void {
  useDeviceStore.setState({ locationStatus: 'searching' })
  const giveUp = setTimeout(
    () => useDeviceStore.setState({ locationStatus: 'unavailable' }),
    PATIENCE,
  )
  const stop = locator.watch(({ lat, lng, accuracyMeters }) => {
    if (accuracyMeters > ROUGHEST_METERS) return
    clearTimeout(giveUp)
    const reading = { lat, lng, at: Date.now() }
    // A position can arrive between "Delete all data" and the end of the watch.
    keeper.change((data) =>
      data.settings.onboarded ? withFix(data, atlas, reading, accuracyMeters) : data,
    )
    useDeviceStore.setState({ locationStatus: 'on' })
  })
  return () => {
    clearTimeout(giveUp)
    stop()
  }
}

/** Follows the position after Welcome, while the app is open and allowed to. It never prompts. */
export function useLocationWatch(): void {
  const inForeground = useInForeground()
  const allowed = useDeviceStore(({ locationPermission }) => locationPermission === 'granted')
  const onboarded = useStore(keeper.store, ({ data }) => data.settings.onboarded)
  const isWanted = inForeground && allowed && onboarded
  useEffect(() => {
    if (inForeground) void locator.permission().then(notePermission)
  }, [inForeground])
  useEffect(() => (isWanted ? watchPosition() : undefined), [isWanted])
}

const request = (): Promise<Permission> => locator.requestPermission().then(notePermission)

export function useLocationAccess(): Access & { status: LocationStatus } {
  return {
    permission: useDeviceStore(({ locationPermission }) => locationPermission),
    status: useDeviceStore(({ locationStatus }) => locationStatus),
    request,
  }
}
