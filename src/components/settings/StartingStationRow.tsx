import MapPin from 'lucide-react-native/icons/map-pin'
import { useState, type ReactNode } from 'react'
import { StationSheet } from '@/components/origin/StationSheet'
import { ListRow } from '@/components/shared'
import { useStartingPoint, type StartingPoint } from '@/hooks/useStartingPoint'

function describe(start: StartingPoint): string {
  switch (start.kind) {
    case 'station': {
      const station = `${start.station.name} (${start.station.routes.join(', ')})`
      return start.todayOnly
        ? `${station} for today only, then back to your location.`
        : `Trips start from ${station}.`
    }
    case 'elsewhere':
      return `None needed. Trips start from ${start.name}.`
    case 'none':
      return 'Pick where your trips start.'
  }
}

export function StartingStationRow(): ReactNode {
  const start = useStartingPoint()
  const [isPicking, setPicking] = useState(false)
  return (
    <>
      <ListRow
        icon={MapPin}
        title="Starting station"
        subtitle={describe(start)}
        onPress={() => setPicking(true)}
      />
      <StationSheet open={isPicking} onClose={() => setPicking(false)} />
    </>
  )
}
