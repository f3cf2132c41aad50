import type { WatchOtherTabs } from './otherTabs'

export const watchOtherTabs: WatchOtherTabs = (onChange) => {
  window.addEventListener('storage', onChange)
  return () => window.removeEventListener('storage', onChange)
}
