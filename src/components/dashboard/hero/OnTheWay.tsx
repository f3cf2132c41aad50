import MapPinCheck from 'lucide-react-native/icons/map-pin-check'
import type { ReactNode } from 'react'
import { OriginLink } from '@/components/origin/OriginLink'
import { Button, Divider, Notice, Row } from '@/components/shared'
import { WayThere } from '@/components/trip/WayThere'
import { minutesUntil, roundMinute } from '@/domain/time'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import { useFormat } from '@/hooks/useFormat'
import { countdownTo } from './countdown'
import { Headline } from './Headline'
import { NextMoveRow } from './NextMoveRow'
import { TargetRow } from './TargetRow'
import type { HeroProps } from './types'
import { WatchHeadline } from './WatchHeadline'

export function OnTheWay({ plan, hero, actions }: HeroProps<'on-the-way'>): ReactNode {
  const format = useFormat()
  const hasPainted = useAfterPaint(true)
  const { runner, now } = plan
  const { target, dueAt, nextMove } = hero
  const { spot, passing, journey } = target
  const countdown = countdownTo(journey.beThereBy, now, runner.raceYear)
  const isTight = minutesUntil(roundMinute(passing.earliest), Math.max(now, dueAt)) < 0
  const originLink = <OriginLink origin={journey.origin} onPress={actions.changeOrigin} />
  return (
    <>
      {minutesUntil(journey.beThereBy, now) < 0 ? (
        <WatchHeadline plan={plan} target={target} lead="On the way">
          {originLink}
        </WatchHeadline>
      ) : (
        <>
          <Headline
            lead="On the way · be there by"
            figure={format.clockParts(journey.beThereBy)}
            sentence={`On the way to ${spot.name}: be there by ${format.clock(journey.beThereBy)}, ${countdown.words}, as ${runner.name} passes ${format.range(passing)}.`}
            countdown={countdown}
          >
            {originLink}
          </Headline>
          <Divider />
          <TargetRow move={target} runnerName={runner.name} onOpen={actions.openSpot} />
        </>
      )}
      {isTight && !target.mayBeLate && (
        <Notice variant="warning" message="It will be tight. They may pass before you arrive." />
      )}
      <Row wrap gap="sm">
        <Button grow icon={MapPinCheck} label="I'm here" onPress={() => actions.arriveAt(spot)} />
        <Button grow variant="outline" label="Cancel trip" onPress={actions.cancelTrip} />
      </Row>
      {hasPainted && <WayThere move={target} bibColor={runner.bibColor} />}
      {hasPainted && nextMove && <NextMoveRow move={nextMove} onOpen={actions.openSpot} />}
    </>
  )
}
