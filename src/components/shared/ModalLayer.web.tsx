import type { ReactNode, UIEvent } from 'react'
import { Modal } from 'react-native'
import type { ModalLayerProps } from './types'

/** Focus inside a sheet that is still sliding in makes the browser scroll the box that clips it. */
function undoFocusScroll({ target }: UIEvent): void {
  if (
    target instanceof Element &&
    getComputedStyle(target).overflowY === 'hidden' &&
    target.scrollTop > 0
  ) {
    target.scrollTop = 0
  }
}

/** In a browser, Modal gives the dialog role, holds the focus and closes on Escape. */
export function ModalLayer({ label, covered, onClose, children }: ModalLayerProps): ReactNode {
  return (
    <Modal transparent aria-label={label} aria-hidden={covered} onRequestClose={onClose}>
      <div onScrollCapture={undoFocusScroll} style={{ display: 'contents' }}>
        {children}
      </div>
    </Modal>
  )
}
