import { useRef, type RefCallback, type RefObject } from 'react'
import type { FieldErrors } from 'react-hook-form'
import { Keyboard, type ScrollView, type View } from 'react-native'
import type { RunnerEntries } from '@/domain/runnerForm'

/** The fields that can be wrong, from the top, each with the field that heads its section. */
const SECTIONS = [
  ['name', 'name'],
  ['waveId', 'waveId'],
  ['startOverride', 'waveId'],
  ['goal', 'goal'],
  ['bib', 'bib'],
  ['lookFor', 'lookFor'],
] as const

type Section = (typeof SECTIONS)[number][1]

interface ErrorReveal {
  scrollRef: RefObject<ScrollView | null>
  contentRef: RefObject<View | null>
  section: (name: Section) => RefCallback<View>
  reveal: (errors: FieldErrors<RunnerEntries>) => void
}

/** Scrolls to the first error and focuses it. Focus alone could leave its message off screen. */
export function useErrorReveal(focus: (name: Section) => void): ErrorReveal {
  const scrollRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const views = useRef<Partial<Record<Section, View | null>>>({})

  return {
    scrollRef,
    contentRef,
    section: (name) => (view) => {
      views.current[name] = view
    },
    reveal: (errors) => {
      const [, name] = SECTIONS.find(([field]) => errors[field]) ?? []
      if (!name || !contentRef.current) return
      if (name === 'waveId') Keyboard.dismiss()
      views.current[name]?.measureLayout(contentRef.current, (_x, y) => {
        scrollRef.current?.scrollTo({ y, animated: false })
      })
      focus(name)
    },
  }
}
