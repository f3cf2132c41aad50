import memoizeOne from 'memoize-one'
import { useShallow } from 'zustand/react/shallow'
import { atlas } from '@/data/atlas'
import { entrantsOf, type Entrant } from '@/domain/entrants'
import { nextRaceOf, type NextRace } from '@/domain/guide/nextRace'
import { useClockStore } from '@/stores/clockStore'
import { useSnapshot } from './useSnapshot'

// Every part that shows the race asks at each tick.
const nextRaceAt = memoizeOne(nextRaceOf)

/** The same object all day. */
export function useNextRace(): NextRace {
  return useClockStore(useShallow(({ now }) => nextRaceAt(now)))
}

/** The user's runners in the next race. Those of a past race stay in theirs. */
export function useEntrants(): readonly Entrant[] {
  const { raceYear } = useNextRace()
  const {
    runners,
    situation: { sightings },
  } = useSnapshot()
  return entrantsOf(atlas, { runners, sightings }, raceYear)
}
