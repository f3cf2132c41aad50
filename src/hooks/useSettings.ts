import type { Settings } from '@/domain/records'
import { edit, useData } from '@/stores/userDataStore'

function change(changes: Partial<Settings>): void {
  edit((data) => ({ ...data, settings: { ...data.settings, ...changes } }))
}

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  return [useData(({ settings }) => settings), change]
}
