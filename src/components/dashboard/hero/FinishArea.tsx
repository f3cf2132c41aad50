import ArrowRight from 'lucide-react-native/icons/arrow-right'
import type { ReactNode } from 'react'
import { AfterPaint, Button, Text } from '@/components/shared'
import { ceilMinute, floorMinute, MINUTE } from '@/domain/time'
import { useFormat } from '@/hooks/useFormat'
import { Reunion } from './Reunion'
import { SlippedOffer } from './SlippedOffer'
import type { HeroProps } from './types'

export function FinishArea({
  plan,
  hero: { target, slipped },
  actions,
}: HeroProps<'finish-area'>): ReactNode {
  const format = useFormat()
  const { spot, passing, journey } = target
  const arrival = ceilMinute(floorMinute(plan.now) + journey.trip.minutes * MINUTE)
  const hasAChance = arrival < passing.latest
  const isOfferedAlready = hasAChance && slipped?.spot === spot
  return (
    <>
      {hasAChance ? (
        <>
          <Text>
            Leave now and you are there by {format.clock(arrival)}. You may still see them finish.
          </Text>
          <Button
            label="On my way"
            trailingIcon={ArrowRight}
            onPress={() => actions.setOff(target)}
          />
        </>
      ) : (
        <>
          <Text>
            You would get there at about {format.clock(arrival)}, likely too late to see them
            finish. Meet them afterward instead.
          </Text>
          <Button
            label="Show the way"
            trailingIcon={ArrowRight}
            onPress={() => actions.openSpot(spot)}
          />
        </>
      )}
      <AfterPaint>
        {slipped && !isOfferedAlready && <SlippedOffer move={slipped} onSetOff={actions.setOff} />}
        <Reunion progress={plan.progress} onOpenGuide={actions.openFinishGuide} />
      </AfterPaint>
    </>
  )
}
