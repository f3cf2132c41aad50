import { useWindowDimensions } from 'react-native'

/** With less room than this, a long word fits a row only if nothing stands beside it. */
const CRAMPED_BELOW = 220

/** How wide the window is to its text: at 200% text, half as wide. */
export function useTextRoom(): number {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale
}

/** True with very large text on a phone, where ornaments must give way to words. */
export function useIsCramped(): boolean {
  return useTextRoom() < CRAMPED_BELOW
}
