// The contracts that platform twins share.
import type { ComponentType, ReactNode, Ref } from 'react'
import type { TextInput, TextInputProps } from 'react-native'
import type { ClockTime, Instant } from '@/domain/time'

export type InputProps = TextInputProps & { ref?: Ref<TextInput> }
export type InputComponent = ComponentType<InputProps>

export interface TimeInputProps {
  label: string
  value: Instant
  onPick: (time: ClockTime) => void
}

export interface ModalLayerProps {
  label: string
  /** Another layer lies above this one. */
  covered: boolean
  onClose: () => void
  children: ReactNode
}
