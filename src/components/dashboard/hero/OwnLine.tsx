import type { OwnLineComponent } from './types'

export const OwnLine: OwnLineComponent = ({ children }) => (
  <>
    {'\n'}
    {children}
  </>
)
