import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { guardPageExit } from '@/services/pageExit'
import { ask, type Question } from '@/stores/feedbackStore'
import { useIsCovered } from './useOverlays'
import { guardTaps } from './useTapGuard'

const DISCARD: Question<boolean> = {
  title: 'Discard your changes?',
  message: "What you entered hasn't been saved.",
  choices: [
    { label: 'Discard', value: true, tone: 'danger' },
    { label: 'Keep editing', value: false },
  ],
}

/**
 * Asks before any way out of the screen loses changes. The function that it gives leaves without
 * asking, and only once, so that a double tap cannot go back two screens.
 */
export function useLeaveGuard(hasChanges: boolean): (leave: () => void) => void {
  const navigation = useNavigation()
  const isDone = useRef(false)
  // Back then closes the sheet or the dialog, and goes no further.
  const isCovered = useIsCovered()

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDone.current || (!isCovered && (await ask(DISCARD)))) navigation.dispatch(data.action)
  })
  useEffect(() => (hasChanges ? guardPageExit() : undefined), [hasChanges])

  return (leave) => {
    if (isDone.current) return
    isDone.current = true
    guardTaps()
    leave()
  }
}
