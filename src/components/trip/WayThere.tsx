import type { ReactNode } from 'react'
import { atlas } from '@/data/atlas'
import { stepsOf } from '@/domain/directions/steps'
import type { Move } from '@/domain/journey'
import type { BibColor } from '@/domain/records'
import { useFormat } from '@/hooks/useFormat'
import { StepList } from './StepList'

interface WayThereProps {
  move: Move
  bibColor: BibColor | null
}

/** The steps from a move's origin to the curb. Its parent gives the card. */
export function WayThere({ move, bibColor }: WayThereProps): ReactNode {
  const format = useFormat()
  const steps = stepsOf(atlas, move, bibColor, format)
  return <StepList steps={steps} />
}
