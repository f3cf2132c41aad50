import { useIsFocused } from '@react-navigation/native'
import { Activity } from 'react'
import type { Wrapper } from './PausedWhenCovered'

/** On a covered page every row measures zero, and FlashList would mount them all to fill it. */
export const PausedWhenCovered: Wrapper = ({ children }) => (
  <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>
)
