import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a phone's screen reader speak new text, as the alert and status roles do in a browser. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
