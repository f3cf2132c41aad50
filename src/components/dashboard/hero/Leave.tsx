import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Footprints from 'lucide-react-native/icons/footprints'
import type { ReactNode } from 'react'
import { Button, Notice } from '@/components/shared'
import { isRaceDay } from '@/domain/time'
import { SlippedOffer } from './SlippedOffer'
import { TripBreakdown } from './TripBreakdown'
import type { HeroProps } from './types'

const WITHOUT_A_TRAIN = {
  none: 'You start right beside this spot. Just step to the curb.',
  walk: 'No train needed. Walking there is quicker.',
}

export function Leave({
  plan,
  hero: { target, slipped },
  actions: { setOff },
}: HeroProps<'leave'>): ReactNode {
  const { trip } = target.journey
  const isToday = isRaceDay(plan.runner.raceYear, plan.now)
  return (
    <>
      {trip.kind !== 'subway' && <Notice icon={Footprints} message={WITHOUT_A_TRAIN[trip.kind]} />}
      {trip.kind !== 'none' && <TripBreakdown move={target} startInFull={!isToday} />}
      {isToday && (
        <Button label="On my way" trailingIcon={ArrowRight} onPress={() => setOff(target)} />
      )}
      {slipped && <SlippedOffer move={slipped} onSetOff={setOff} />}
    </>
  )
}
