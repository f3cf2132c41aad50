import { useCallback, useRef, useState, type RefObject } from 'react'
import type { ScrollView, ScrollViewProps } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

/** A section is the current one from this far before its heading reaches the sticky bar. */
const READING_LINE = 96

interface SectionScroll {
  current: number
  jumpTo: (section: number, options?: { animated: boolean }) => void
  /** Reports the height of the block that ends where this section begins. */
  measureBefore: (section: number, height: number) => void
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> }
}

/**
 * Joins a sticky bar to the sections beneath it. Places are sums of heights, because a browser
 * reports a block that changes size but not one that only moves.
 */
export function useSectionScroll(count: number): SectionScroll {
  const ref = useRef<ScrollView>(null)
  const heights = useRef<number[]>(Array<number>(count).fill(Infinity))
  const lastOffset = useRef(0)
  // A jump holds until the user scrolls away, so it lands even if its section mounts or moves later.
  const held = useRef<number | null>(null)
  const [current, setCurrent] = useState(0)
  const reducedMotion = useReducedMotion()

  const topOf = useCallback(
    (section: number) => heights.current.slice(0, section + 1).reduce((sum, each) => sum + each),
    [],
  )

  const scrollToHeld = useCallback(
    (animated: boolean) => {
      const y = held.current === null ? Infinity : topOf(held.current)
      if (Number.isFinite(y)) ref.current?.scrollTo({ y, animated })
    },
    [topOf],
  )

  const jumpTo = useCallback<SectionScroll['jumpTo']>(
    (section, { animated } = { animated: !reducedMotion }) => {
      held.current = section
      setCurrent(section)
      scrollToHeld(animated)
    },
    [reducedMotion, scrollToHeld],
  )

  const measureBefore: SectionScroll['measureBefore'] = (section, height) => {
    if (section >= count || height === heights.current[section]) return
    heights.current[section] = height
    if (held.current !== null && section <= held.current) scrollToHeld(false)
  }

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent
    const [before, offset] = [lastOffset.current, contentOffset.y]
    lastOffset.current = offset
    if (held.current !== null) {
      const goal = Math.min(topOf(held.current), contentSize.height)
      if (Math.abs(offset - goal) <= Math.max(1, Math.abs(before - goal))) return
      held.current = null
    }
    // The last section may be too short to reach the top.
    const isAtEnd = offset + layoutMeasurement.height >= contentSize.height - 1
    const line = isAtEnd ? contentSize.height : offset + READING_LINE
    setCurrent(
      Math.max(
        0,
        heights.current.findLastIndex((_, section) => topOf(section) <= line),
      ),
    )
  }

  return {
    current,
    jumpTo,
    measureBefore,
    scrollProps: {
      ref,
      onScroll,
      scrollEventThrottle: 16,
      onContentSizeChange: () => scrollToHeld(false),
      onScrollBeginDrag: () => {
        held.current = null
      },
    },
  }
}
