import type { ReactNode } from 'react'
import { Modal } from 'react-native'
import type { ModalLayerProps } from './types'

/** In a browser, Modal gives the dialog role, holds the focus and closes on Escape. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  )
}
