import { create } from 'zustand'

interface OpenOverlay {
  id: string
  close: () => void
}

/** The open sheets and dialogs, lowest first. */
export const useOverlayStore = create<{ open: OpenOverlay[] }>(() => ({ open: [] }))

/** Gives the way to take it off the list again. */
export function addOverlay(overlay: OpenOverlay): () => void {
  useOverlayStore.setState(({ open }) => ({ open: [...open, overlay] }))
  return () =>
    useOverlayStore.setState(({ open }) => ({ open: open.filter((each) => each !== overlay) }))
}

export function closeOverlays(): void {
  for (const { close } of useOverlayStore.getState().open) close()
}
