import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

export type CurtainComponent = (props: { children: ReactNode }) => ReactNode
export type Presentation = NativeStackNavigationOptions['presentation']

export const PRESENTATION: Presentation = 'card'

/** A phone hides a covered screen by itself. */
export const Curtain: CurtainComponent = ({ children }) => children
