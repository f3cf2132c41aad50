import { useEffect, useRef } from 'react'
import { AccessibilityInfo, type AccessibilityProps } from 'react-native'
import { HAS_LIVE_REGIONS } from '@/constants/platform'

/** Has a phone's screen reader speak new text, as the alert and status roles do in a browser. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}

/** The props of a view whose text a screen reader should speak each time that it changes. */
export function useLiveRegion(text: string | undefined): AccessibilityProps {
  const before = useRef(text)
  useEffect(() => {
    if (!HAS_LIVE_REGIONS && text && text !== before.current)
      AccessibilityInfo.announceForAccessibility(text)
    before.current = text
  }, [text])
  // Android would flatten a plain view away, and its live region with it.
  return { accessible: true, 'aria-live': 'polite' }
}
