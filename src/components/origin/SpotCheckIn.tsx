import MapPinCheck from 'lucide-react-native/icons/map-pin-check'
import { useState, type ReactNode } from 'react'
import { Button, Chip, Row } from '@/components/shared'
import { spots } from '@/data/spots'
import { isRaceDay, nextRaceYear } from '@/domain/time'
import { useNow } from '@/hooks/useClock'
import { useTripActions } from '@/hooks/useTripActions'

/** On race day, for someone who went to a spot without location and without saying so. */
export function SpotCheckIn({ onDone }: { onDone: () => void }): ReactNode {
  const now = useNow()
  const { arriveAt } = useTripActions()
  const [isOpen, setOpen] = useState(false)
  if (!isRaceDay(nextRaceYear(now), now)) return null
  if (!isOpen) {
    return (
      <Button
        variant="outline"
        icon={MapPinCheck}
        label="I'm already at a spot"
        onPress={() => setOpen(true)}
      />
    )
  }
  return (
    <Row wrap gap="sm">
      {spots.map((spot) => (
        <Chip
          key={spot.id}
          label={spot.name}
          onPress={() => {
            arriveAt(spot)
            onDone()
          }}
        />
      ))}
    </Row>
  )
}
