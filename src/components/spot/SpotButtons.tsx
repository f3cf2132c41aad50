import Eye from 'lucide-react-native/icons/eye'
import Navigation from 'lucide-react-native/icons/navigation'
import type { ReactNode } from 'react'
import { Button, Row } from '@/components/shared'
import type { Spot, Station } from '@/domain/atlas'
import type { Runner } from '@/domain/records'
import { useMapsApp } from '@/hooks/useMapsApp'
import { useSightingActions } from '@/hooks/useSightingActions'
import { useTextRoom } from '@/hooks/useTextRoom'

/** Any narrower, and the two buttons share a row only without their icons. */
const WIDTH_FOR_ICONS = 350

interface SpotButtonsProps {
  runner: Runner
  spot: Spot
  station: Station
}

/** The two actions that stay under the thumb. */
export function SpotButtons({ runner, spot, station }: SpotButtonsProps): ReactNode {
  const directionsTo = useMapsApp()
  const { sawThemAt } = useSightingActions(runner)
  const hasRoom = useTextRoom() >= WIDTH_FOR_ICONS
  return (
    <Row gap="sm" align="stretch" wrap>
      <Button
        grow
        label="Directions"
        trailingIcon={hasRoom ? Navigation : undefined}
        onPress={() => directionsTo(station)}
      />
      <Button
        grow
        variant="ink"
        label="Saw them here"
        trailingIcon={hasRoom ? Eye : undefined}
        onPress={() => sawThemAt(spot)}
      />
    </Row>
  )
}
