import { systemSettings, type SystemSettings } from '@/services/systemSettings'
import { useFeedback } from './useFeedback'

type Shortcut = (() => void) | null

/** Shortcuts to the system's settings. Each is null where the device has no such page. */
export function useSystemSettings(): Record<keyof SystemSettings, Shortcut> {
  const { toast } = useFeedback()
  const { openApp, openExactAlarms } = systemSettings()
  const explain = (): void =>
    toast({ message: "Couldn't open Settings. Look for Cheerstop in your phone's Settings app." })
  const shortcut = (open: typeof openApp): Shortcut => open && (() => void open().catch(explain))
  return { openApp: shortcut(openApp), openExactAlarms: shortcut(openExactAlarms) }
}
