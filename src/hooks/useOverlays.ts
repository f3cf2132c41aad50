import { useEffectEvent, useId, useLayoutEffect } from 'react'
import { HAS_BROWSER_BACK } from '@/constants/platform'
import { catchBackButton } from '@/services/backButton'
import { dismissToast } from '@/stores/feedbackStore'
import { addOverlay, closeOverlays, useOverlayStore } from '@/stores/overlayStore'
import { guardTaps } from './useTapGuard'

/** For a navigator's screens. Between tabs, a browser's Back removes no screen and cannot be held. */
export const OVERLAY_LISTENERS = {
  blur: closeOverlays,
  beforeRemove(removal: { preventDefault: () => void }): void {
    const top = useOverlayStore.getState().open.at(-1)
    if (!HAS_BROWSER_BACK || !top) return
    removal.preventDefault()
    top.close()
  },
}

/** Counts the caller as an open overlay that Back closes, and tells whether it is the top one. */
export function useOverlay(onClose: () => void): { isTop: boolean } {
  const id = useId()
  const close = useEffectEvent(onClose)
  useLayoutEffect(() => {
    // An earlier toast would move over the sheet's Close button, and put its Undo there.
    dismissToast()
    // The second half of a double tap must not close what the first half opened.
    guardTaps()
    const remove = addOverlay({ id, close: () => close() })
    const releaseBack = catchBackButton(() => close())
    return () => {
      remove()
      releaseBack()
    }
  }, [id])
  return { isTop: useOverlayStore(({ open }) => open.at(-1)?.id === id) }
}

/** Whether a sheet or a dialog covers the screens. */
export function useIsCovered(): boolean {
  return useOverlayStore(({ open }) => open.length > 0)
}
