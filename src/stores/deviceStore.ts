import { create } from 'zustand'
import type { LocationStatus } from '@/domain/situation'
import { usesHour12 } from '@/services/clockStyle'
import type { Permission } from '@/services/permission'

interface DeviceState {
  hour12: boolean
  /** Null until the system has answered. */
  locationPermission: Permission | null
  locationStatus: LocationStatus
}

/** What the phone last reported about itself. None of it is saved. */
export const useDeviceStore = create<DeviceState>(() => ({
  hour12: usesHour12(),
  locationPermission: null,
  locationStatus: 'searching',
}))
