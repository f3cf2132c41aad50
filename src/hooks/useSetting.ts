import type { Settings } from '@/domain/records'
import { edit, useData } from '@/stores/userDataStore'

/** One setting and its setter. A change to another setting does not render the caller. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const change = (value: Settings[Name]): void =>
    edit((data) => ({ ...data, settings: { ...data.settings, [name]: value } }))
  return [useData(({ settings }) => settings[name]), change]
}
