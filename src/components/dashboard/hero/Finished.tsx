import type { ReactNode } from 'react'
import { Column, Divider, Row, Text } from '@/components/shared'
import { finishRange, hasFinished } from '@/domain/forecast'
import { formatDate, formatRaceTime, formatMinutes } from '@/domain/format'
import { isRaceDay, minutesUntil, roundMinute, SECOND } from '@/domain/time'
import { useFormat } from '@/hooks/useFormat'
import { Headline } from './Headline'
import { Reunion } from './Reunion'
import type { HeroProps } from './types'

export function Finished({ plan, actions }: Omit<HeroProps<'finished'>, 'hero'>): ReactNode {
  const format = useFormat()
  const { runner, progress, now } = plan
  const { center } = finishRange(progress)
  const isToday = isRaceDay(runner.raceYear, now)
  const day = isToday ? '' : ` on ${formatDate(progress.start)}, ${runner.raceYear}`
  const time = formatRaceTime((center - progress.start) / SECOND)
  const estimate = roundMinute(center)
  const seen = plan.spots.flatMap(({ spot, sighting }) => (sighting ? { spot, sighting } : []))
  return (
    <>
      {hasFinished(progress) ? (
        <Headline
          lead={`${runner.name} finished in`}
          figure={{ time, period: '' }}
          note={`Unofficial. Crossed at ${format.clock(center)}${day}.`}
          sentence={`${runner.name} finished at ${format.clock(center)}${day}, in an unofficial ${time}.`}
        />
      ) : (
        <Headline
          lead={`${runner.name} likely finished at`}
          figure={format.clockParts(estimate)}
          note={`An estimate: about ${formatMinutes(minutesUntil(estimate, progress.start))}${day}.`}
          sentence={`${runner.name} likely finished at ${format.clock(estimate)}${day}, which is an estimate.`}
        />
      )}
      {isToday && <Reunion progress={progress} onOpenGuide={actions.openFinishGuide} />}
      {seen.length > 0 && !isToday && <Divider />}
      {seen.length > 0 && (
        <Column gap="xs">
          <Text variant="label">
            You saw them {seen.length === 1 ? 'once' : `${seen.length} times`}
          </Text>
          {seen.map(({ spot, sighting }) => (
            <Row key={spot.id} accessible wrap justify="between">
              <Text>{spot.name}</Text>
              <Text variant="control">{format.clock(sighting.seenAt)}</Text>
            </Row>
          ))}
        </Column>
      )}
    </>
  )
}
