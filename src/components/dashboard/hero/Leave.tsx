import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Footprints from 'lucide-react-native/icons/footprints'
import type { ReactNode } from 'react'
import { Button, Notice } from '@/components/shared'
import { isRaceDay } from '@/domain/time'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import { SlippedOffer } from './SlippedOffer'
import { RoomForBreakdown, TripBreakdown } from './TripBreakdown'
import type { HeroProps } from './types'

const WITHOUT_A_TRAIN = {
  none: 'You start right beside this spot. Just step to the curb.',
  walk: 'No train needed. Walking there is quicker.',
}

export function Leave({
  plan,
  hero: { target },
  actions: { setOff },
}: HeroProps<'leave'>): ReactNode {
  const { trip } = target.journey
  // A new leave time is painted first, and its parts a frame later.
  const explained = useAfterPaint(target)
  const isToday = isRaceDay(plan.runner.raceYear, plan.now)
  return (
    <>
      {trip.kind !== 'subway' && <Notice icon={Footprints} message={WITHOUT_A_TRAIN[trip.kind]} />}
      {!explained && trip.kind !== 'none' && <RoomForBreakdown />}
      {explained && explained.journey.trip.kind !== 'none' && (
        <TripBreakdown move={explained} startInFull={!isToday} />
      )}
      {isToday && (
        <Button label="On my way" trailingIcon={ArrowRight} onPress={() => setOff(target)} />
      )}
    </>
  )
}

export function LeaveDetails({ hero: { slipped }, actions }: HeroProps<'leave'>): ReactNode {
  return slipped && <SlippedOffer move={slipped} onSetOff={actions.setOff} />
}
