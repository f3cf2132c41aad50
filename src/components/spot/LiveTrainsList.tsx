import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { Column, LineBadge, Notice, Row, Text } from '@/components/shared'
import { SHOWN_MINUTES, type Arrival } from '@/domain/arrivals'
import type { Station } from '@/domain/atlas'
import { formatMinutes } from '@/domain/format'
import { minutesUntil } from '@/domain/time'
import { useNow } from '@/hooks/useClock'
import { useFormat } from '@/hooks/useFormat'
import { useLiveTrains } from '@/hooks/useLiveTrains'

/** The next trains at a station, or why there are none to show. */
export function LiveTrainsList({ station }: { station: Station }): ReactNode {
  const live = useLiveTrains(station)
  const format = useFormat()
  switch (live.kind) {
    case 'loading':
      return <Notice message="Checking for trains…" />
    case 'unavailable':
      return <Notice icon={WifiOff} message="No live data — check station signs" />
    case 'no-trains':
      return (
        <Column gap="sm">
          {live.alerts.map(({ header }, index) => (
            <Notice key={index} alert variant="warning" title="Service alert" message={header} />
          ))}
          <Notice
            message={`No trains in the next ${SHOWN_MINUTES} minutes. Try Directions for another way.`}
          />
        </Column>
      )
    case 'trains':
      return (
        <Column gap="sm">
          <Row justify="between" wrap>
            <Text variant="label">Next trains</Text>
            <Text variant="small" tone={live.asOf ? 'warning' : 'accent'}>
              {live.asOf ? `as of ${format.clock(live.asOf)}` : 'Live'}
            </Text>
          </Row>
          <Column gap="sm" role="list" aria-label="Next trains">
            {live.arrivals.map((arrival, index) => (
              <ArrivalRow key={index} arrival={arrival} isStale={live.asOf !== null} />
            ))}
          </Column>
        </Column>
      )
  }
}

function ArrivalRow({ arrival, isStale }: { arrival: Arrival; isStale: boolean }): ReactNode {
  const minutes = minutesUntil(arrival.arrivalTime, useNow())
  const tone = isStale ? 'quiet' : 'text'
  return (
    <Row accessible role="listitem" gap="md">
      <LineBadge line={arrival.route} />
      <Column grow>
        <Text tone={tone}>{arrival.destination}</Text>
      </Column>
      <Text variant="strong" tone={tone}>
        {minutes > 0 ? formatMinutes(minutes) : 'Now'}
      </Text>
    </Row>
  )
}
