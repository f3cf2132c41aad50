import ArrowRight from 'lucide-react-native/icons/arrow-right'
import type { ReactNode } from 'react'
import { Button, Text } from '@/components/shared'
import type { Move } from '@/domain/journey'
import { ceilMinute, floorMinute, MINUTE, type Instant } from '@/domain/time'
import { useFormat } from '@/hooks/useFormat'
import { Reunion } from './Reunion'
import { SlippedOffer } from './SlippedOffer'
import type { HeroProps } from './types'

/** When someone who leaves now gets there, and whether that may be in time. */
function outlookOf(
  { journey, passing }: Move,
  now: Instant,
): { arrival: Instant; hasAChance: boolean } {
  const arrival = ceilMinute(floorMinute(now) + journey.trip.minutes * MINUTE)
  return { arrival, hasAChance: arrival < passing.latest }
}

export function FinishArea({
  plan,
  hero: { target },
  actions,
}: HeroProps<'finish-area'>): ReactNode {
  const format = useFormat()
  const { arrival, hasAChance } = outlookOf(target, plan.now)
  return hasAChance ? (
    <>
      <Text>
        Leave now and you are there by {format.clock(arrival)}. You may still see them finish.
      </Text>
      <Button label="On my way" trailingIcon={ArrowRight} onPress={() => actions.setOff(target)} />
    </>
  ) : (
    <>
      <Text>
        You would get there at about {format.clock(arrival)}, likely too late to see them finish.
        Meet them afterward instead.
      </Text>
      <Button
        label="Show the way"
        trailingIcon={ArrowRight}
        onPress={() => actions.openSpot(target.spot)}
      />
    </>
  )
}

export function FinishAreaDetails({
  plan,
  hero: { target, slipped },
  actions,
}: HeroProps<'finish-area'>): ReactNode {
  const isOfferedAlready = outlookOf(target, plan.now).hasAChance && slipped?.spot === target.spot
  return (
    <>
      {slipped && !isOfferedAlready && <SlippedOffer move={slipped} onSetOff={actions.setOff} />}
      <Reunion progress={plan.progress} onOpenGuide={actions.openFinishGuide} />
    </>
  )
}
