import type { Station } from '@/domain/atlas'
import { useData } from '@/stores/userDataStore'
import { useSituation } from './usePlan'

export type StartingPoint =
  | { kind: 'station'; station: Station; todayOnly: boolean }
  | { kind: 'elsewhere'; name: string }
  | { kind: 'none' }

/** Where trips start now. A picked station counts only until a newer clue overrules it. */
export function useStartingPoint(): StartingPoint {
  const { origin } = useSituation()
  const todayOnly = useData(({ whereabouts }) => whereabouts.pick?.thatDayOnly === true)
  if (origin.kind === 'none') return { kind: 'none' }
  return origin.place.kind === 'station'
    ? { kind: 'station', station: origin.station, todayOnly }
    : { kind: 'elsewhere', name: origin.name }
}
