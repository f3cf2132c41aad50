// Joins the stores into what screens and actions read, once for all of them.
import memoizeOne from 'memoize-one'
import { shallow } from 'zustand/shallow'
import { atlas } from '@/data/atlas'
import { makeFormat, type Format } from '@/domain/format'
import type { Runner, UserData } from '@/domain/records'
import {
  situationOf,
  type LocationStatus,
  type Situation,
  type SpectatorData,
} from '@/domain/situation'
import type { Instant } from '@/domain/time'
import { useClockStore } from './clockStore'
import { useDeviceStore } from './deviceStore'
import { currentData, useData } from './userDataStore'

/** What a screen draws from, as of one instant. */
export interface Snapshot {
  situation: Situation
  runners: readonly Runner[]
  format: Format
}

interface Sources extends SpectatorData, Pick<UserData, 'runners'> {
  now: Instant
  locationStatus: LocationStatus
  format: Format
}

const hasSameFields = ([one]: unknown[], [other]: unknown[]): boolean => shallow(one, other)

const formatOf = memoizeOne(makeFormat, hasSameFields)
const snapshotOf = memoizeOne(
  ({ now, locationStatus, runners, format, ...entries }: Sources): Snapshot => ({
    situation: situationOf(atlas, entries, now, locationStatus),
    runners,
    format,
  }),
  hasSameFields,
)

/** The same object until something in it changes. */
export function latestSnapshot(): Snapshot {
  const { runners, sightings, stops, misses, settings, whereabouts } = currentData()
  const { hour12, locationStatus } = useDeviceStore.getState()
  const { now } = useClockStore.getState()
  const format = formatOf({ hour12, units: settings.units })
  return snapshotOf({
    now,
    locationStatus,
    format,
    runners,
    sightings,
    stops,
    misses,
    settings,
    whereabouts,
  })
}

/** Calls back whenever the snapshot may have changed. Gives the way to stop. */
export function watchSnapshot(onChange: () => void): () => void {
  const stops = [useClockStore, useDeviceStore, useData].map((store) => store.subscribe(onChange))
  return () => stops.forEach((stop) => stop())
}
