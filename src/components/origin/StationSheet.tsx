import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Ship from 'lucide-react-native/icons/ship'
import { useEffect, useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import {
  Button,
  Column,
  Divider,
  Input,
  Notice,
  SectionLabel,
  Sheet,
  SheetList,
} from '@/components/shared'
import { stations } from '@/data/stations'
import type { Station } from '@/domain/atlas'
import { needsFerry } from '@/domain/origin'
import { prepareSearch, searchStations } from '@/domain/stations/stationSearch'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import { useOriginActions } from '@/hooks/useOriginActions'
import { SpotCheckIn } from './SpotCheckIn'
import { StationRow } from './StationRow'
import { FERRY_ADVICE, FERRY_STATIONS, HUBS } from './suggestions'

const ROWS_ABOVE_KEYBOARD = 6

interface StationSheetProps {
  open: boolean
  onClose: () => void
}

/** Asks where the spectator starts from, and saves the answer. */
export function StationSheet({ open, onClose }: StationSheetProps): ReactNode {
  return (
    <Sheet tall open={open} title="Starting station" onClose={onClose}>
      <StationPicker onDone={onClose} />
    </Sheet>
  )
}

function StationPicker({ onDone }: { onDone: () => void }): ReactNode {
  const { startFromStation, startFromLocation } = useOriginActions()
  const [typed, setTyped] = useState('')
  const [byFerry, setByFerry] = useState(false)
  const query = useAfterPaint(typed.trim())
  const found = query ? searchStations(stations, query) : HUBS
  const isListed = query !== null

  useEffect(() => {
    if (isListed) prepareSearch(stations)
  }, [isListed])

  function pick(station: Station): void {
    Keyboard.dismiss()
    if (needsFerry(station)) return setByFerry(true)
    startFromStation(station)
    onDone()
  }

  const beforeTyping = (
    <Column gap="md">
      <Button
        variant="outline"
        icon={LocateFixed}
        label="Use my location"
        onPress={() => void startFromLocation().then((allowed) => allowed && onDone())}
      />
      <SpotCheckIn onDone={onDone} />
      <SectionLabel>Popular starting points</SectionLabel>
    </Column>
  )

  return (
    <>
      <Input
        aria-label="Search stations"
        placeholder="Station or line"
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="while-editing"
        enterKeyHint="search"
        value={typed}
        onChangeText={(text) => {
          setTyped(text)
          setByFerry(false)
        }}
      />
      {byFerry && <Notice alert variant="accent" icon={Ship} {...FERRY_ADVICE} />}
      {isListed && (
        <SheetList<Station>
          data={byFerry ? FERRY_STATIONS : found}
          keyExtractor={({ id }: Station) => id}
          renderItem={({ item }: { item: Station }) => <StationRow station={item} onPick={pick} />}
          initialNumToRender={ROWS_ABOVE_KEYBOARD}
          windowSize={3}
          maxToRenderPerBatch={4}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={query ? null : beforeTyping}
          ListEmptyComponent={
            <Notice
              alert
              title="No station by that name"
              message="Try a street number such as 86, a cross street, or a line and a borough such as Q Brooklyn."
            />
          }
        />
      )}
    </>
  )
}
