import { Fragment, type ComponentType, type ReactNode } from 'react'

export type Wrapper = ComponentType<{ children: ReactNode }>

/** On a phone a covered screen keeps its size, and shows under the back swipe. */
export const PausedWhenCovered: Wrapper = Fragment
