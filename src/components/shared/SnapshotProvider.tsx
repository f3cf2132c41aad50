import type { ReactNode } from 'react'
import { FormatContext } from '@/hooks/useFormat'
import { SnapshotContext, useLiveSnapshot, type Snapshot } from '@/hooks/useSnapshot'

interface SnapshotProviderProps {
  snapshot: Snapshot
  children: ReactNode
}

export function SnapshotProvider({ snapshot, children }: SnapshotProviderProps): ReactNode {
  return (
    <SnapshotContext value={snapshot}>
      <FormatContext value={snapshot.format}>{children}</FormatContext>
    </SnapshotContext>
  )
}

/** For what is drawn outside any screen. */
export function LiveSnapshotProvider({ children }: { children: ReactNode }): ReactNode {
  return <SnapshotProvider snapshot={useLiveSnapshot()}>{children}</SnapshotProvider>
}
