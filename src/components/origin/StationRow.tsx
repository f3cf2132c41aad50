import type { ReactNode } from 'react'
import { LineBadges, ListRow } from '@/components/shared'
import type { Station } from '@/domain/atlas'
import { formatList } from '@/domain/format'

interface StationRowProps {
  station: Station
  onPick: (station: Station) => void
}

/** Its borough and lines tell a station from others of the same name. */
export function StationRow({ station, onPick }: StationRowProps): ReactNode {
  const { name, borough, routes } = station
  return (
    <ListRow
      title={name}
      subtitle={borough}
      aria-label={`${name}, ${borough}, ${formatList(routes, 'or')} train`}
      trailing={<LineBadges lines={routes} />}
      onPress={() => onPick(station)}
    />
  )
}
