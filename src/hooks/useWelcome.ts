import { useEffect, useState } from 'react'
import { catchBackButton } from '@/services/backButton'
import { useSettings } from './useSettings'

export const WELCOME_STEPS = ['intro', 'location', 'alerts'] as const

export interface WelcomeFlow {
  step: (typeof WELCOME_STEPS)[number]
  /** Does nothing once the step has been left, since a prompt can be answered late. */
  next: () => void
  back?: () => void
}

/** The steps of the first launch. Going past the last one ends it for good. */
export function useWelcome(): WelcomeFlow {
  const [, changeSettings] = useSettings()
  const [index, setIndex] = useState(0)

  useEffect(() => {
    if (index < WELCOME_STEPS.length) return
    changeSettings({ onboarded: true })
  }, [index, changeSettings])

  useEffect(() => (index > 0 ? catchBackButton(() => setIndex(index - 1)) : undefined), [index])

  return {
    step: WELCOME_STEPS[index] ?? 'alerts',
    next: () => setIndex((shown) => (shown === index ? index + 1 : shown)),
    back: index > 0 ? () => setIndex(index - 1) : undefined,
  }
}
