import { useEffect, useId } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import { create } from 'zustand'

const useHeights = create<Record<string, number>>(() => ({}))

const forget = (id: string): void => useHeights.setState(({ [id]: _gone, ...rest }) => rest, true)

/** The `onLayout` of a footer or tab bar, which keeps toasts above it. */
export function useBottomBarLayout(): (event: LayoutChangeEvent) => void {
  const id = useId()
  useEffect(() => () => forget(id), [id])
  return (event) => useHeights.setState({ [id]: event.nativeEvent.layout.height })
}

export function useTallestBottomBar(): number {
  return useHeights((heights) => Math.max(0, ...Object.values(heights)))
}
