import type { ReactNode } from 'react'
import { CrowdTimes } from '../CrowdTimes'
import { StartTimes } from '../StartTimes'

export function WavesSection(): ReactNode {
  return (
    <>
      <StartTimes />
      <CrowdTimes />
    </>
  )
}
