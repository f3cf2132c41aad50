import type { ReactNode } from 'react'
import { Notice } from '@/components/shared'
import { useStorageProblem, type StorageProblem } from '@/hooks/useStorage'

const WORDS: Record<StorageProblem, { title: string; message: string }> = {
  'read-failed': {
    title: "Couldn't open your saved data",
    message: "It hasn't been touched. New changes aren't saved until it opens.",
  },
  'save-failed': {
    title: "Couldn't save your last change",
    message: "It's still here while the app is open. Free up some space, then try again.",
  },
  damaged: {
    title: 'Some saved data was damaged',
    message: 'What could be read is here, and the original is set aside. Check your runners.',
  },
  newer: {
    title: 'Your data is from a newer Cheerstop',
    message: 'What this version can read is here, and the original is set aside. Update the app.',
  },
}

/** Says, above every screen, what went wrong with the saved data. */
export function StorageNotice(): ReactNode {
  const { problem, retry, dismiss } = useStorageProblem()
  if (!problem) return null
  const failed = problem === 'read-failed' || problem === 'save-failed'
  return (
    <Notice
      bar
      alert
      variant={failed ? 'danger' : 'warning'}
      action={failed ? { label: 'Try again', onPress: retry } : { label: 'OK', onPress: dismiss }}
      {...WORDS[problem]}
    />
  )
}
