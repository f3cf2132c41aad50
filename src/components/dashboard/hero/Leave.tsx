import ArrowRight from 'lucide-react-native/icons/arrow-right'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Footprints from 'lucide-react-native/icons/footprints'
import type { ReactNode } from 'react'
import { OriginLink } from '@/components/origin/OriginLink'
import { Button, Divider, Notice } from '@/components/shared'
import { formatDate } from '@/domain/format'
import { isRaceDay } from '@/domain/time'
import { useFormat } from '@/hooks/useFormat'
import { countdownTo } from './countdown'
import { Headline } from './Headline'
import { SlippedOffer } from './SlippedOffer'
import { TargetRow } from './TargetRow'
import { TripBreakdown } from './TripBreakdown'
import type { HeroProps } from './types'

const WITHOUT_A_TRAIN = {
  none: 'You start right beside this spot. Just step to the curb.',
  walk: 'No train needed. Walking there is quicker.',
}

export function Leave({ plan: { runner, now }, hero, actions }: HeroProps<'leave'>): ReactNode {
  const format = useFormat()
  const { target, urgent, slipped } = hero
  const { leaveBy, origin, trip } = target.journey
  const isToday = isRaceDay(runner.raceYear, now)
  const date = isToday ? undefined : formatDate(leaveBy)
  const countdown = countdownTo(leaveBy, now, runner.raceYear)
  const when = `${format.clock(leaveBy)}${date ? ` on ${date}` : ''}, ${countdown.words}`
  return (
    <>
      {urgent && (
        <Notice
          alert
          variant="warning"
          icon={BellRing}
          title="Time to go"
          message="Head out now to catch them."
        />
      )}
      <Headline
        lead="Leave by"
        figure={format.clockParts(leaveBy)}
        note={date}
        sentence={`Leave by ${when}, from ${origin.name} for ${target.spot.name}, where ${runner.name} passes ${format.range(target.passing)}.`}
        countdown={countdown}
        urgent={urgent}
      >
        <OriginLink origin={origin} onPress={actions.changeOrigin} />
      </Headline>
      <Divider />
      <TargetRow move={target} runnerName={runner.name} onOpen={actions.openSpot} />
      {trip.kind !== 'subway' && <Notice icon={Footprints} message={WITHOUT_A_TRAIN[trip.kind]} />}
      {trip.kind !== 'none' && <TripBreakdown move={target} startInFull={!isToday} />}
      {isToday && (
        <Button
          label="On my way"
          trailingIcon={ArrowRight}
          onPress={() => actions.setOff(target)}
        />
      )}
      {slipped && <SlippedOffer move={slipped} onSetOff={actions.setOff} />}
    </>
  )
}
