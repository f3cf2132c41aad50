import MapPinCheck from 'lucide-react-native/icons/map-pin-check'
import type { ReactNode } from 'react'
import { Button, Notice, Row } from '@/components/shared'
import { WayThere } from '@/components/trip/WayThere'
import { minutesUntil, roundMinute } from '@/domain/time'
import { NextMoveRow } from './NextMoveRow'
import type { HeroProps } from './types'

export function OnTheWay({ plan, hero, actions }: HeroProps<'on-the-way'>): ReactNode {
  const { target, dueAt } = hero
  const { spot, passing } = target
  const isTight = minutesUntil(roundMinute(passing.earliest), Math.max(plan.now, dueAt)) < 0
  return (
    <>
      {isTight && !target.mayBeLate && (
        <Notice variant="warning" message="It will be tight. They may pass before you arrive." />
      )}
      <Row wrap gap="sm">
        <Button grow icon={MapPinCheck} label="I'm here" onPress={() => actions.arriveAt(spot)} />
        <Button grow variant="outline" label="Cancel trip" onPress={actions.cancelTrip} />
      </Row>
    </>
  )
}

export function OnTheWayDetails({
  plan,
  hero: { target, nextMove },
  actions,
}: HeroProps<'on-the-way'>): ReactNode {
  return (
    <>
      <WayThere move={target} bibColor={plan.runner.bibColor} />
      {nextMove && <NextMoveRow move={nextMove} onOpen={actions.openSpot} />}
    </>
  )
}
