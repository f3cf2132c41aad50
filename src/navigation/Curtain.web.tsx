import { useIsFocused } from '@react-navigation/native'
import type { CSSProperties } from 'react'
import type { CurtainComponent, Presentation } from './Curtain'

/** Any other hides a covered screen with `display: none`, which throws its layout away. */
export const PRESENTATION: Presentation = 'transparentModal'

const OPEN: CSSProperties = { display: 'flex', flex: 1, flexDirection: 'column', contain: 'strict' }
// Safari before 18 has only `visibility`, which restyles everything behind the curtain.
const DRAWN: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? { ...OPEN, contentVisibility: 'hidden' }
  : { ...OPEN, visibility: 'hidden' }

/** Hides a covered screen from sight and the keyboard, and keeps its layout for the way back. */
export const Curtain: CurtainComponent = ({ children }) => (
  <div style={useIsFocused() ? OPEN : DRAWN}>{children}</div>
)
