import type { SystemSettings } from './systemSettings'

export function systemSettings(): SystemSettings {
  return { openApp: null, openExactAlarms: null }
}
