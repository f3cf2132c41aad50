import { create } from 'zustand'

export interface Action {
  label: string
  onPress: () => void
}

export interface ToastMessage {
  message: string
  action?: Action
}

interface Answer<Value> {
  label: string
  value: Value
  /** Leave it out for a plain outlined button. */
  tone?: 'accent' | 'danger'
}

export interface Question<Value> {
  title: string
  message?: string
  choices: readonly Answer<Value>[]
}

export interface OpenQuestion extends Question<unknown> {
  /** Takes the index of the choice, or null when the dialog is dismissed. */
  settle: (index: number | null) => void
}

interface FeedbackState {
  toast: ToastMessage | null
  question: OpenQuestion | null
}

export const useFeedbackStore = create<FeedbackState>(() => ({ toast: null, question: null }))

export function toast(message: ToastMessage): void {
  useFeedbackStore.setState({ toast: message })
}

export function dismissToast(): void {
  useFeedbackStore.setState({ toast: null })
}

/** A new question dismisses an open one, so a double tap cannot act twice. */
export function ask<const Value>(question: Question<Value>): Promise<Value | null> {
  useFeedbackStore.getState().question?.settle(null)
  return new Promise((resolve) => {
    const settle = (index: number | null): void => {
      useFeedbackStore.setState({ question: null })
      resolve(index === null ? null : (question.choices[index]?.value ?? null))
    }
    useFeedbackStore.setState({ question: { ...question, settle } })
  })
}

export function clearFeedback(): void {
  useFeedbackStore.getState().question?.settle(null)
  dismissToast()
}
