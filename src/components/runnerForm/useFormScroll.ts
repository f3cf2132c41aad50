import { useEffect, useEffectEvent, useRef, type RefCallback, type RefObject } from 'react'
import type { FieldErrors } from 'react-hook-form'
import { Keyboard, type ScrollView, type View } from 'react-native'
import type { RunnerEntries } from '@/domain/form/runnerForm'

/** From the top, each named for its first field. The custom start is in the wave's section. */
const SECTIONS = ['name', 'waveId', 'goal', 'bib', 'lookFor'] as const

type Section = (typeof SECTIONS)[number]

interface FormScroll {
  scrollRef: RefObject<ScrollView | null>
  contentRef: RefObject<View | null>
  /** Props for the view around a section. */
  section: (name: Section) => { ref: RefCallback<View>; onFocus: () => void }
  showFirstError: (errors: FieldErrors<RunnerEntries>) => void
}

/** Scrolls a whole section into view, message and all, when it is wrong or the keyboard opens. */
export function useFormScroll(focus: (name: Section) => void): FormScroll {
  const scrollRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const views = useRef<Partial<Record<Section, View | null>>>({})
  const focused = useRef<Section>('name')

  function scrollTo(name: Section): void {
    if (!contentRef.current) return
    views.current[name]?.measureLayout(contentRef.current, (_x, y) => {
      scrollRef.current?.scrollTo({ y, animated: false })
    })
  }

  const showFocused = useEffectEvent(() => scrollTo(focused.current))
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => showFocused())
    return () => shown.remove()
  }, [])

  return {
    scrollRef,
    contentRef,
    section: (name) => ({
      ref: (view) => {
        views.current[name] = view
      },
      onFocus: () => {
        focused.current = name
      },
    }),
    showFirstError: (errors) => {
      const first = SECTIONS.find(
        (name) => errors[name] ?? (name === 'waveId' && errors.startOverride),
      )
      if (!first) return
      if (first === 'waveId') Keyboard.dismiss()
      scrollTo(first)
      focus(first)
    },
  }
}
