import type { ReactNode } from 'react'
import { useAfterPaint } from '@/hooks/useAfterPaint'

/** Mounts its children a frame late. Put it last, so that nothing above it moves when they come. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useAfterPaint(true) && children
}
