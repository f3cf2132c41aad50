import type { ReactElement, ReactNode } from 'react'
import { SnapshotProvider } from '@/components/shared'
import { useScreenSnapshot } from '@/hooks/useSnapshot'
import { Curtain } from './Curtain'

/** Keeps a covered screen from holding up the one in front. */
function Stage({ children }: { children: ReactNode }): ReactNode {
  const snapshot = useScreenSnapshot()
  if (!snapshot) return null
  return (
    <SnapshotProvider snapshot={snapshot}>
      <Curtain>{children}</Curtain>
    </SnapshotProvider>
  )
}

/** A navigator's `screenLayout`. */
export const onStage = ({ children }: { children: ReactNode }): ReactElement => (
  <Stage>{children}</Stage>
)

/** The `layout` of a nested navigator, whose own screens are on stage. */
export const behindCurtain = ({ children }: { children: ReactNode }): ReactElement => (
  <Curtain>{children}</Curtain>
)
