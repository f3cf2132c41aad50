// The contracts that platform twins share.
import type { ComponentType, ReactNode, Ref } from 'react'
import type { TextInput, TextInputProps } from 'react-native'
import type { ClockTime, Instant } from '@/domain/time'

export type InputProps = TextInputProps & { ref?: Ref<TextInput> }
export type InputComponent = ComponentType<InputProps>

export interface TimeInputProps {
  label: string
  value: Instant
  /** The value as the app writes it, for the button that opens Android's dialog. */
  display: string
  /** Whether Android's dialog has a 24-hour dial. The other pickers follow the device. */
  is24Hour?: boolean
  onPick: (time: ClockTime) => void
}

export interface ModalLayerProps {
  label: string
  onClose: () => void
  children: ReactNode
}
