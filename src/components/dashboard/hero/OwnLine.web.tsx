import type { OwnLineComponent } from './types'

/** Wraps at a space, so that finding or copying "Leave by 11:01" gets the whole phrase. */
export const OwnLine: OwnLineComponent = ({ children }) => (
  <>
    {' '}
    <span style={{ display: 'inline-block', width: '100%', whiteSpace: 'nowrap' }}>{children}</span>
  </>
)
