import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { Button, Column, Text } from '@/components/shared'
import type { NoOriginReason } from '@/domain/origin'
import { useOriginActions } from '@/hooks/useOriginActions'
import { StationRow } from './StationRow'
import { FERRY_ADVICE, FERRY_STATIONS } from './suggestions'

const QUESTION = 'Where do you start?'

const WORDS: Record<NoOriginReason, { title: string; message: string }> = {
  searching: {
    title: 'Finding you…',
    message: 'Your leave time comes as soon as your phone knows where you are.',
  },
  'location-off': {
    title: QUESTION,
    message: 'Location is off. Pick a starting station to get the minute to leave.',
  },
  'location-unavailable': {
    title: QUESTION,
    message: "Your phone can't tell where you are right now. Pick a starting station instead.",
  },
  'too-far': {
    title: QUESTION,
    message: "You're a long way from the subway. Pick the starting station you'll use on race day.",
  },
  'staten-island': FERRY_ADVICE,
}

interface OriginQuestionProps {
  reason: NoOriginReason
  onSearch: () => void
}

/** Says why there is no origin, and offers the ways to give one. Its parent gives the card. */
export function OriginQuestion({ reason, onSearch }: OriginQuestionProps): ReactNode {
  const { canLocate, startFromLocation, startFromStation } = useOriginActions()
  const { title, message } = WORDS[reason]
  const byFerry = reason === 'staten-island'
  return (
    <>
      <Column accessible role="heading" gap="xs">
        <Text variant="title">{title}</Text>
        <Text tone="quiet">{message}</Text>
      </Column>
      {byFerry && (
        <Column>
          {FERRY_STATIONS.map((station) => (
            <StationRow key={station.id} station={station} onPick={startFromStation} />
          ))}
        </Column>
      )}
      <Button
        variant={byFerry ? 'outline' : 'accent'}
        icon={Search}
        label="Choose a starting station"
        onPress={onSearch}
      />
      {reason === 'location-off' && canLocate && (
        <Button
          variant="outline"
          icon={LocateFixed}
          label="Use my location"
          onPress={() => void startFromLocation()}
        />
      )}
    </>
  )
}
