import type { ReactNode } from 'react'
import { useStagedCount } from '@/hooks/useAfterPaint'
import { CrowdTimes } from '../CrowdTimes'
import { StartTimes } from '../StartTimes'

export function WavesSection(): ReactNode {
  const isPainted = useStagedCount(2) > 1
  return (
    <>
      <StartTimes />
      {isPainted && <CrowdTimes />}
    </>
  )
}
