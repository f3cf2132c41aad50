import ArrowRight from 'lucide-react-native/icons/arrow-right'
import type { ReactNode } from 'react'
import { Button } from '@/components/shared'
import type { Move } from '@/domain/journey'

/** Brings back the spot whose leave time went by, for someone who left without saying so. */
export function SlippedOffer({
  move,
  onSetOff,
}: {
  move: Move
  onSetOff: (move: Move) => void
}): ReactNode {
  return (
    <Button
      compact
      variant="outline"
      label={`Already heading to ${move.spot.name}?`}
      trailingIcon={ArrowRight}
      onPress={() => onSetOff(move)}
    />
  )
}
