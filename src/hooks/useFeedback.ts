import { useEffect } from 'react'
import { SECOND } from '@/domain/time'
import {
  ask,
  dismissToast,
  toast,
  useFeedbackStore,
  type OpenQuestion,
  type ToastMessage,
} from '@/stores/feedbackStore'
import { useAnnouncement } from './useAnnouncement'

export type { Action } from '@/stores/feedbackStore'

const TIME_TO_NOTICE = 3 * SECOND
const TIME_TO_ACT = 6 * SECOND
const TIME_PER_CHARACTER = 0.05 * SECOND

const feedback = { toast, dismissToast, ask }

/** Toasts and questions. The functions never change between renders. */
export function useFeedback(): typeof feedback {
  return feedback
}

export function useOpenQuestion(): OpenQuestion | null {
  return useFeedbackStore((state) => state.question)
}

export function useShownToast(): ToastMessage | null {
  return useFeedbackStore((state) => state.toast)
}

/** Speaks each toast, and removes it once there has been time to read it and act. */
export function useToastLifetime(): void {
  const shown = useShownToast()
  useAnnouncement(shown?.message)
  useEffect(() => {
    if (!shown) return
    const reading = TIME_TO_NOTICE + shown.message.length * TIME_PER_CHARACTER
    const timer = setTimeout(dismissToast, reading + (shown.action ? TIME_TO_ACT : 0))
    return () => clearTimeout(timer)
  }, [shown])
}
