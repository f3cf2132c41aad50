import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { fetchReport, liveTrainsOf, type LiveTrains, type StationReport } from '@/domain/arrivals'
import type { Station } from '@/domain/atlas'
import { MINUTE, SECOND } from '@/domain/time'
import { arrivalsSource } from '@/services/arrivals'
import { tick } from '@/stores/clockStore'
import { useNow } from './useClock'
import { useInForeground } from './useInForeground'
import { useOnline } from './useOnline'

const REFRESH_EVERY = 30 * SECOND
const GIVE_UP_AFTER = MINUTE

/** A station has one request out at a time, so one that never answers would stop all the rest. */
function fetchInTime(station: Station): Promise<StationReport> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer about trains')), GIVE_UP_AFTER)
    fetchReport(arrivalsSource, station, tick())
      .then(resolve, reject)
      .finally(() => clearTimeout(timer))
  })
}

/** The next trains at a station, refreshed only while the calling screen is in view. */
export function useLiveTrains(station: Station): LiveTrains {
  const now = useNow()
  const canAsk = useOnline() && arrivalsSource.available
  const isFocused = useIsFocused()
  const inForeground = useInForeground()
  const { data, isFetched } = useQuery({
    queryKey: ['arrivals', station.id],
    queryFn: () => fetchInTime(station),
    enabled: canAsk && isFocused && inForeground,
    refetchInterval: REFRESH_EVERY,
    retry: false,
  })
  if (!canAsk) return { kind: 'unavailable' }
  if (data) return liveTrainsOf(data, now)
  return { kind: isFetched ? 'unavailable' : 'loading' }
}
