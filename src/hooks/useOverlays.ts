import { useId, useLayoutEffect } from 'react'
import { create } from 'zustand'
import { dismissToast } from '@/stores/feedbackStore'

/** The open sheets and dialogs, lowest first. */
const useOverlays = create<{ ids: string[] }>(() => ({ ids: [] }))

/** Counts the caller as an open overlay, and tells whether it is the top one. */
export function useIsTopOverlay(): boolean {
  const id = useId()
  useLayoutEffect(() => {
    // An earlier toast would move over the sheet's Close button, and put its Undo there.
    dismissToast()
    useOverlays.setState(({ ids }) => ({ ids: [...ids, id] }))
    return () => useOverlays.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }))
  }, [id])
  return useOverlays(({ ids }) => ids.at(-1) === id)
}

/** Whether a sheet or a dialog covers the screens. */
export function useIsCovered(): boolean {
  return useOverlays(({ ids }) => ids.length > 0)
}
