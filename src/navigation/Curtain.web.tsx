import { useIsFocused } from '@react-navigation/native'
import type { CSSProperties } from 'react'
import type { CurtainComponent, Presentation } from './Curtain'

/** Any other hides a covered screen with `display: none`, which throws its layout away. */
export const PRESENTATION: Presentation = 'transparentModal'

const OPEN: CSSProperties = { display: 'flex', flex: 1, flexDirection: 'column', contain: 'strict' }
const DRAWN: CSSProperties = { ...OPEN, contentVisibility: 'hidden' }

/** Hides a covered screen from sight and the keyboard, and keeps its layout for the way back. */
export const Curtain: CurtainComponent = ({ children }) => (
  <div style={useIsFocused() ? OPEN : DRAWN}>{children}</div>
)
