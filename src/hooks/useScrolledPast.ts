import { useRef, useState } from 'react'
import type { ScrollViewProps, ViewProps } from 'react-native'

interface ScrolledPast {
  isPast: boolean
  /** For the block, which stands at the top of the list. */
  onLayout: ViewProps['onLayout']
  /** For the list. */
  onScroll: ScrollViewProps['onScroll']
}

/** Whether a block has been scrolled out of sight. */
export function useScrolledPast(): ScrolledPast {
  const bottom = useRef(Infinity)
  const [isPast, setPast] = useState(false)
  return {
    isPast,
    onLayout: ({ nativeEvent: { layout } }) => {
      bottom.current = layout.y + layout.height
    },
    onScroll: ({ nativeEvent }) => setPast(nativeEvent.contentOffset.y > bottom.current),
  }
}
